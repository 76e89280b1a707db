* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
p:empty,
dl:empty,
.missing small,
#map-card:not([hidden]) + #summary img,
[data-state='ended'] .card:not(#ended),
body:not([data-state='ended']) #ended {
  display: none !important;
}

body {
  --state-color: var(--text-secondary);
  background: linear-gradient(var(--gradient), var(--background)) top / 100%
    420px no-repeat var(--background);
  color: var(--text);
  display: flex;
  flex-direction: column;
  font:
    0.875rem/1.45 Poppins,
    sans-serif;
  min-height: 100dvh;
  padding: 0 12px 12px;
}

body[data-state='live'] {
  --state-color: var(--success);
}

body[data-state='paused'] {
  --state-color: var(--highlight);
}

body[data-state='signalLost'] {
  --state-color: var(--danger);
}

body[data-state='finished'] {
  --state-color: var(--primary);
}

header {
  align-items: center;
  color: var(--on-gradient);
  display: flex;
  font-size: 1.25rem;
  font-weight: 600;
  gap: 10px;
  padding: 14px 8px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

h1 {
  font-size: 1.25rem;
  font-weight: 600;
}

p,
dt,
small {
  color: var(--text-secondary);
}

.card {
  background: var(--surface);
  border-radius: 24px;
  display: grid;
  gap: 8px;
  padding: 16px;
}

.status {
  align-items: baseline;
  column-gap: 12px;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
}

#title::before {
  background: var(--state-color);
  border-radius: 50%;
  content: '';
  display: inline-block;
  height: 12px;
  margin: 0 8px 1px 2px;
  width: 12px;
}

#age,
dt {
  font-size: 0.75rem;
}

#figures {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

#figures div {
  background: var(--surface-muted);
  border-radius: 16px;
  flex: 1 0 26%;
  padding: 8px clamp(8px, 2.5vw, 12px);
  white-space: nowrap;
}

dd {
  font:
    600 clamp(1.25rem, 6.6vw, 1.625rem) / 1.2 Barlow,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

small {
  font-size: 0.8125rem;
}

/* Without spacing, the two hyphens merge into one dash. */
.missing {
  color: var(--text-secondary);
  letter-spacing: 0.08em;
}

.card > img {
  border-radius: 16px;
  margin: 0 auto 8px;
}

/* Without a map, one card fills the page. */
#ended,
#map-card[hidden] + #summary {
  align-content: center;
  align-self: stretch;
  flex: 1;
  grid-template-columns: minmax(0, 420px);
  justify-content: center;
  padding: 24px;
  text-align: center;
}

#map-card[hidden] + #summary .status {
  display: block;
}

#summary:has(dd) > img {
  display: none;
}

@media (orientation: portrait) {
  #map-card[hidden] + #summary #figures div {
    flex-basis: 40%;
    padding-block: 2vh;
  }

  #map-card[hidden] + #summary dd {
    font-size: 2rem;
  }
}

@media (min-width: 720px) {
  main {
    align-items: flex-start;
    flex-direction: row;
  }

  #summary {
    width: 380px;
  }
}
