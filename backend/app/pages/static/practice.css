.practice-header {
  border-bottom: 1px solid var(--outline-variant);
  background: var(--surface);
}
.cover,
.introduction,
.practice {
  width: 100%;
  max-width: 66rem;
  margin-inline: auto;
}
.cover {
  display: block;
  height: clamp(150px, 24vw, 240px);
  object-fit: cover;
}
.cover.photo {
  height: clamp(180px, 34vw, 340px);
}
.introduction {
  display: grid;
  gap: 6px;
  padding: 16px;
}
.introduction .banner {
  margin-bottom: 8px;
}
.byline {
  display: flex;
  flex-wrap: wrap;
  column-gap: 10px;
  font-size: 0.875rem;
}
.byline strong {
  color: var(--success);
}
.description {
  max-width: 42rem;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}
.pill {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding-inline: 14px;
  border: 1px solid var(--outline-variant);
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}
nav .pill:not(.primary) {
  color: var(--on-surface);
}
.pill.primary,
.pill:hover {
  border-color: var(--primary);
}
.practice,
.sections {
  display: grid;
  align-content: start;
  gap: 24px;
}
.practice {
  padding: 16px;
}
section {
  display: grid;
  gap: 10px;
  scroll-margin-top: 16px;
}
.service {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
}
.service :is(p, strong),
.provider p {
  display: block;
  margin-top: 3px;
  font-size: 0.875rem;
}
/* Makes the whole card the link's target. */
.service .pill::after {
  content: '';
  position: absolute;
  inset: 0;
}
.service .pill:hover {
  background: var(--primary);
  color: var(--on-primary);
}
.provider {
  display: flex;
  gap: 14px;
  padding-block: 14px;
}
.provider .avatar {
  width: 3.25rem;
  height: 3.25rem;
}
.provider .grow {
  align-self: center;
}
.hours {
  display: grid;
  grid-template-columns: auto auto;
  gap: 8px 12px;
  margin-bottom: 10px;
}
.hours dt {
  font-weight: 600;
}
.hours dd {
  grid-column: 2;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
@media (min-width: 52.5rem) {
  h1 {
    font-size: 2.25rem;
  }
  .cover {
    width: calc(100% - 32px);
    max-width: calc(66rem - 32px);
    margin-top: 24px;
    border-radius: 24px;
  }
  .introduction,
  .practice {
    padding-block: 24px;
  }
  .byline,
  .description {
    font-size: 1rem;
  }
  .practice {
    grid-template-columns: 1fr 22rem;
    gap: 32px;
  }
}
