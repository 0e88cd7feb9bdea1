.thread {
  position: relative;
  flex: 1;
  min-height: 0;
}
.log {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
  padding: 14px 14px 0;
  overflow: hidden auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  outline-offset: -2px;
  scrollbar-width: thin;
}
.log > * {
  flex: none;
}
.welcome {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin: auto;
  padding: 16px 24px;
  text-align: center;
}
.welcome .disc {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  background: #2563eb29;
  color: var(--blue);
}
.welcome svg {
  width: 26px;
  height: 26px;
}
.welcome h3 {
  font-size: 20px;
  font-weight: 800;
}
.welcome p {
  max-width: 280px;
  text-wrap: balance;
  color: var(--second);
}
.older,
.day {
  align-self: center;
  margin-bottom: 10px;
}
.day {
  color: var(--faint);
  font-size: 12px;
  font-weight: 600;
}

.row {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  margin-bottom: 12px;
}
.row.mine {
  align-items: flex-end;
}
.row.continued {
  margin-bottom: 4px;
}
.bubble {
  max-width: min(84%, 480px);
  padding: 9px 14px;
  border: 1px solid var(--border);
  border-radius: 18px 18px 18px 6px;
  overflow: hidden;
  background: var(--card);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}
.mine .bubble {
  border-color: transparent;
  border-radius: 18px 18px 6px;
  background: var(--fill);
  color: #fff;
}
.bubble a {
  color: var(--blue);
  text-underline-offset: 2px;
}
.mine .bubble a {
  color: inherit;
  outline-color: #fff;
}
.picture {
  display: flex;
  border: 1px solid var(--border);
  border-radius: 16px;
  overflow: hidden;
  background: var(--inset);
}
.picture img {
  object-fit: cover;
}
.preview img {
  max-width: 240px;
  max-height: 300px;
  opacity: 0.6;
}
.meta {
  padding: 0 4px;
  color: var(--faint);
  font-size: 12px;
}
.refusal {
  max-width: 84%;
  color: var(--error);
  font-size: 13px;
  text-align: right;
  text-wrap: balance;
}
.refusal .link:last-child {
  margin-right: -12px;
}
.jump {
  position: absolute;
  bottom: 8px;
  left: 50%;
  gap: 4px;
  padding: 0 18px 0 12px;
  background: var(--fill);
  color: #fff;
  font-size: 14px;
  font-weight: 600;
  white-space: nowrap;
  box-shadow: 0 4px 14px #0f172a47;
  transform: translateX(-50%);
}
