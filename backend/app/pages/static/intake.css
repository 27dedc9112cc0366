html {
  scroll-padding-top: 96px;
}
.form-section {
  display: grid;
  gap: 18px;
  padding-bottom: 18px;
}
.form-section h2 {
  display: flex;
  align-items: center;
  gap: 12px;
}
.form-section legend {
  margin-bottom: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}
.form-section textarea {
  resize: vertical;
}
.form-section .chips {
  grid-template-columns: repeat(auto-fill, minmax(5.75rem, 1fr));
}
.checklist {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 4px 12px;
  font-size: 0.875rem;
  line-height: 1.25;
}
.avoided {
  --primary: var(--error);
  --primary-container: var(--error-container);
}
.avoided :checked + span {
  text-decoration: line-through;
}
/* The due date appears with the answers that need it. A browser without :has() always shows it. */
#pregnancy:not(:has(:checked:not([value='no']))) + .field:not(:has([aria-invalid], :invalid)) {
  display: none;
}
.consent-text {
  padding: 14px;
  border-radius: 12px;
  background: var(--background);
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}
#signature {
  font-family: Georgia, serif;
  font-size: 1.25rem;
  font-style: italic;
}
.error-note {
  margin-top: 6px;
  color: var(--error);
}
.error-summary a {
  display: flex;
  align-items: center;
  min-height: 44px;
  color: inherit;
  font-weight: 600;
}
.button:disabled {
  background: var(--surface-variant);
  color: var(--on-surface-variant);
}
.privacy-note {
  display: flex;
  justify-content: center;
  gap: 6px;
}
