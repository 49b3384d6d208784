.trip-heading { display: grid; justify-items: start; gap: 6px; }
.trip-heading .row { margin-top: 8px; }

.timeline { padding: 0; list-style: none; }
.timeline li { display: grid; grid-template-columns: 60px 22px 1fr; }
.time { display: flex; flex-direction: column; padding-top: 12px; text-align: right; }
.rail { position: relative; background: linear-gradient(var(--border), var(--border)) center / 2px 100% no-repeat; }
.rail::before { content: ""; position: absolute; top: 17px; left: 6px; width: 10px; height: 10px; border-radius: 50%; background: var(--accent-fill); }
.timeline article { margin-bottom: 8px; }
.timeline h3 { margin: 8px 0 2px; }
.cancelled h3 { color: var(--caption); text-decoration: line-through; }
.cancelled .rail::before { background: var(--strong-border); }
.timeline progress { display: block; width: 100%; height: 4px; margin: 10px 0; overflow: hidden; border: 0; border-radius: 2px; background: var(--strong-border); appearance: none; }
.timeline progress::-webkit-progress-bar { background: var(--strong-border); }
.timeline progress::-webkit-progress-value { background: var(--accent-fill); }
.timeline progress::-moz-progress-bar { background: var(--accent-fill); }
.timeline .status-details { margin-top: 6px; color: var(--secondary); font-weight: 700; }
.timeline .duration { white-space: nowrap; }
.rail.continued { grid-column: 2; }
.rail.continued::before { content: none; }
.layover { margin-bottom: 8px; padding-block: 10px; }
.layover.secondary { border: 1px solid var(--border); background: none; }
.layover .row { row-gap: 0; }
.layover p { margin-top: 2px; font-size: 12px; }
