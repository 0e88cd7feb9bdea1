/* Below 16px, iOS zooms the page when a field gets the focus. */
input,
textarea {
  min-width: 0;
  color: inherit;
  font: inherit;
  font-size: 16px;
}
::placeholder {
  color: var(--faint);
  opacity: 1;
}
.problem {
  color: var(--error);
  font-size: 13px;
}

.composer {
  padding: 4px 12px 12px;
}
.composer .problem:not(:empty) {
  padding: 4px 12px 6px;
}
.card {
  display: flex;
  align-items: flex-end;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 27px;
  background: var(--card);
}
.card:focus-within {
  border-color: var(--blue);
}
textarea {
  flex: 1;
  max-height: 132px;
  padding: 11px 8px 11px 2px;
  border: 0;
  background: none;
  line-height: 22px;
  resize: none;
  scrollbar-width: thin;
}
textarea:focus-visible {
  outline-color: transparent;
}
.send,
.primary {
  background: var(--fill);
  color: #fff;
}
.send[aria-disabled='true'] {
  background: var(--inset);
  color: var(--faint);
  cursor: default;
}

.details {
  margin-bottom: 10px;
  padding: 14px 14px 10px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}
.details h3 {
  font-size: 15px;
}
.details h3 + p {
  color: var(--second);
  font-size: 13px;
}
.fields {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 8px;
  margin: 10px 0 4px;
}
@media (max-width: 520px) {
  .fields {
    grid-template-columns: 1fr;
  }
}
.details label {
  display: grid;
  gap: 2px;
}
.details label span {
  color: var(--second);
  font-size: 12px;
  font-weight: 700;
}
.details input {
  width: 100%;
  height: 44px;
  padding: 0 10px;
  border: 1px solid var(--field);
  border-radius: 12px;
  background: none;
  outline-offset: -1px;
}
.details input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
.actions {
  display: flex;
  justify-content: flex-end;
  gap: 4px;
  margin-top: 8px;
}
.primary {
  padding: 0 22px;
  font-size: 14px;
  font-weight: 600;
}
