body {
  height: 100dvh;
}

.console {
  display: grid;
  grid-template: minmax(0, 1fr) / 23rem 1fr;
  min-height: 0;
}

.console-bar,
.reply-form {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--outline-variant);
  background: var(--surface);
}

.console-bar h1 {
  font-size: 1.25rem;
  white-space: nowrap;
}

.console-bar .mark {
  width: 2rem;
  height: 2rem;
}

.console-bar form {
  flex: none;
}

.status-pill {
  flex: none;
  max-width: 36%;
  padding: 4px 10px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 700;
}

.status-pill,
#conversations small {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

#conversations {
  overflow-y: auto;
  padding: 8px 16px;
  border-right: 1px solid var(--outline-variant);
}

#conversations .card {
  overflow: hidden;
  margin-bottom: 16px;
  padding: 0;
}

#conversations .row {
  padding-inline: 14px;
  outline-offset: -2px;
}

#conversations [aria-current='page'] {
  background: var(--primary-container);
}

.conversation {
  display: flex;
  flex-direction: column;
  justify-content: center;
}

/* A reversed column starts scrolled to its end, and stays there when messages are added. */
.transcript {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  padding: 16px;
  outline-offset: -2px;
}

.bubble {
  align-self: flex-start;
  max-width: min(80%, 36rem);
  padding: 10px 14px 8px;
  border: 1px solid var(--outline-variant);
  border-radius: 20px 20px 20px 4px;
  background: var(--surface);
}

.bubble small {
  margin-top: 4px;
  font-size: 0.75rem;
}

.from-agent {
  align-self: flex-end;
  border: 0;
  border-radius: 20px 20px 4px;
  background: var(--primary);
}

.from-agent * {
  color: var(--on-primary);
}

.reply-form {
  align-items: flex-end;
  padding-block: 12px;
  border-top: 1px solid var(--outline-variant);
}

.reply-form .field {
  flex: 1;
}

.back-to-list {
  display: none;
  min-width: 44px;
  margin-inline: -12px;
}

@media (max-width: 52rem) {
  .console {
    grid-template-columns: 1fr;
  }

  .has-selection #conversations,
  .console:not(.has-selection) .conversation {
    display: none;
  }

  .back-to-list {
    display: flex;
  }
}
