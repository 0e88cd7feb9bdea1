/* An important rule in here beats even an important one of the page. Sizes are in px, since rem is the page's. */
:host {
  all: initial !important;
  display: contents !important;
  direction: ltr !important;
}
:host::before,
:host::after {
  content: none !important;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

.widget {
  --card: #fff;
  --ground: #f5f9ff;
  --inset: #f1f5f9;
  --border: #d8e6fb;
  --field: #8595ab;
  --text: #0f172a;
  --second: #475569;
  --faint: #5b6b82;
  --fill: #2563eb;
  --blue: #2563eb;
  --error: #b91c1c;
  position: fixed;
  inset: auto max(20px, env(safe-area-inset-right)) max(20px, env(safe-area-inset-bottom)) auto;
  z-index: 2147483647;
  padding: 0;
  border: 0;
  overflow: visible;
  background: none;
  color: var(--text);
  color-scheme: light dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
  text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
@media (prefers-color-scheme: dark) {
  .widget {
    --card: #1e293b;
    --ground: #0f172a;
    --inset: #334155;
    --border: #334155;
    --field: #64748b;
    --text: #f1f5f9;
    --second: #cbd5e1;
    --faint: #a8b5c8;
    --blue: #7db4fb;
    --error: #fca5a5;
  }
}

button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 1px solid transparent;
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--blue);
  outline-offset: 2px;
}
svg {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.plain {
  color: var(--second);
}
.link {
  padding: 0 12px;
  color: var(--blue);
  font-size: 14px;
  font-weight: 600;
}
@media (hover: hover) {
  .plain:hover,
  .link:hover {
    background: var(--inset);
  }
}
.unseen,
.continued .meta {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 50%;
  background: var(--fill);
  color: #fff;
  font-size: 17px;
  font-weight: 700;
}

.launcher {
  position: relative;
  display: flex;
  width: 58px;
  height: 58px;
  border-radius: 50%;
  background: var(--fill);
  color: #fff;
  box-shadow: 0 6px 20px #0f172a47;
}
.launcher svg {
  width: 28px;
  height: 28px;
}
.launcher .icon-chat {
  fill: currentColor;
}
.launcher[aria-expanded='true'] .icon-chat,
.launcher[aria-expanded='false'] .icon-down,
.badge:empty {
  display: none;
}
.badge {
  position: absolute;
  top: -5px;
  right: -5px;
  min-width: 24px;
  padding: 0 5px;
  border: 2px solid #fff;
  border-radius: 12px;
  background: #dc2626;
  font-size: 12px;
  font-weight: 700;
  line-height: 20px;
}

.panel {
  position: fixed;
  inset: auto 20px 92px auto;
  flex-direction: column;
  width: 384px;
  max-width: none;
  height: min(640px, 100vh - 112px);
  max-height: none;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 24px;
  overflow: hidden;
  background: var(--ground);
  color: inherit;
  box-shadow: 0 16px 48px #0f172a38;
}
.panel[open] {
  display: flex;
}
.panel::backdrop {
  background: var(--ground);
}
@media (prefers-reduced-motion: no-preference) {
  .panel[open] {
    animation: rise 0.2s ease-out;
  }
}
@keyframes rise {
  from {
    opacity: 0;
    transform: translateY(12px);
  }
}
@media (max-width: 520px), (max-height: 520px) {
  .panel {
    inset: var(--visible-top, 0) 0 auto;
    z-index: 1;
    width: 100%;
    height: var(--visible-height, 100%);
    padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
    border: 0;
    border-radius: 0;
  }
}
@media print {
  .widget {
    display: none;
  }
}

.header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 8px 12px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--card);
}
.header div {
  flex: 1;
  min-width: 0;
}
.header h2 {
  overflow: hidden;
  font-size: 16px;
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.header p {
  color: var(--second);
  font-size: 13px;
}
.trouble:not(:empty) {
  padding: 8px 16px;
  background: #fef3c7;
  color: #92400e;
  font-size: 13px;
  font-weight: 600;
  text-align: center;
}
