* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
p:empty,
dl:empty,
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
  flex: 1 0 30%;
  padding: 8px 12px;
  white-space: nowrap;
}

dd {
  font:
    600 1.625rem/1.2 Barlow,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

small {
  font-size: 0.875rem;
}

#ended {
  justify-items: center;
  padding: 40px 24px;
  text-align: center;
}

#ended img {
  border-radius: 16px;
  margin-bottom: 8px;
}

@media (min-width: 720px) {
  main {
    align-items: flex-start;
    flex-direction: row;
    justify-content: center;
  }

  #summary,
  #ended {
    width: 380px;
  }
}
