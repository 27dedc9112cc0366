.step-header {
  border-bottom: 1px solid var(--outline-variant);
  background: var(--surface);
}
.step-title {
  display: flex;
  align-items: center;
  min-height: 56px;
  margin-left: -12px;
}
.step-title h1 {
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: 0;
}
.step-title small {
  flex: 1;
  margin-left: 16px;
  overflow: hidden;
  text-align: right;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.progress {
  display: flex;
  gap: 4px;
  padding-bottom: 10px;
}
.progress span {
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background: var(--surface-variant);
}
.progress .reached {
  background: var(--primary);
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  color: inherit;
}
.icon-button .icon {
  width: 26px;
  height: 26px;
}
.icon-button:disabled {
  opacity: 0.35;
}
.footnote {
  display: flex;
  justify-content: center;
  gap: 6px;
  padding-block: 4px;
  text-align: center;
  text-wrap: balance;
}
.footnote .icon {
  width: 1rem;
}
.nowrap {
  white-space: nowrap;
}
.pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.week {
  padding: 4px 4px 10px;
}
.week-title {
  display: flex;
  align-items: center;
  padding-left: 10px;
}
.week-title h2 {
  font-size: 1rem;
}
.week-days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
}
.day {
  display: grid;
  justify-items: center;
  gap: 2px;
  border-radius: 12px;
  font-weight: 700;
}
.day small {
  font-size: min(0.75rem, 4vw);
  font-weight: 600;
}
.day span {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 50%;
}
.day:enabled:hover span {
  background: var(--primary-container);
}
.day:enabled[aria-pressed='true'] span {
  background: var(--primary);
  color: var(--on-primary);
}
.day:disabled span {
  color: var(--on-surface-muted);
  font-weight: 400;
  text-decoration: line-through;
}

.amounts {
  display: grid;
  gap: 6px;
  margin-bottom: 10px;
  padding-bottom: 10px;
  border-bottom: 1px solid var(--outline-variant);
}
.amounts div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  color: var(--on-surface-variant);
  font-variant-numeric: tabular-nums;
}
.amounts div:first-child {
  color: inherit;
  font-weight: 700;
}

html {
  scroll-padding-bottom: 96px;
}
.step > form {
  flex: 1;
}
/* The border image extends the bar's background to the edges of the window without causing overflow. */
.action-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  align-items: center;
  gap: 12px;
  margin-block: auto -24px;
  padding-block: 12px;
  border-image: linear-gradient(var(--outline-variant) 1px, var(--surface) 0) fill 0 / 0 / 0 100vw;
}
.action-bar .button:only-child {
  flex: 1;
}
.button:disabled {
  opacity: 0.45;
}
.button[aria-busy='true']::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 0.8s linear infinite;
}
@keyframes rotate {
  to {
    rotate: 1turn;
  }
}
@media (min-width: 52.5rem) {
  .action-bar {
    bottom: 12px;
    margin-block: 4px 0;
    padding-inline: 14px;
    border: 1px solid var(--outline-variant);
    border-radius: 16px;
    background: var(--surface);
  }
}
