button { cursor: pointer; }

.poll-heading { display: flex; align-items: start; justify-content: space-between; gap: 12px; margin-bottom: 4px; }
.poll-heading .badge { flex: none; margin-top: 4px; }
.closed { background: var(--border); }
.live::before { content: ""; display: inline-block; width: 8px; height: 8px; margin-right: 4px; border-radius: 50%; background: currentColor; }
#offline-notice:not([hidden]) + #live-content .live { visibility: hidden; }
.notice { padding: 12px; border-radius: 14px; font-weight: 700; }

.option h2 { font-size: 14px; }
.option.voted { border-color: var(--accent); }
.option.winner { border-color: var(--success); }
.price { font-size: 20px; letter-spacing: -0.3px; }
.vote-count { flex: 1 0 auto; }
.option form { margin-left: auto; }
.voters { margin-top: -4px; }

progress { width: 100%; height: 6px; overflow: hidden; border: 0; border-radius: 3px; appearance: none; background: var(--border); }
progress::-webkit-progress-bar { background: var(--border); }
progress::-webkit-progress-value { border-radius: 3px; background: var(--accent-fill); }
progress::-moz-progress-bar { border-radius: 3px; background: var(--accent-fill); }

.leg { display: grid; grid-template-columns: 32px minmax(52px, auto) 1fr minmax(64px, auto); align-items: center; gap: 10px; }
.leg strong { font-size: 16px; white-space: nowrap; }
.leg sup { margin-left: 2px; color: var(--warning); font-size: 11px; font-weight: 700; line-height: 1; }
.airline { color: #4b5563; }
.airline text { fill: var(--on-fill); font-size: 12px; font-weight: 700; text-anchor: middle; }
.arrival { text-align: right; white-space: nowrap; }
.route { text-align: center; }
.route b { color: var(--success); }
.line { display: flex; align-items: center; justify-content: space-evenly; height: 2px; margin: 3px 0; background: var(--border); }
.line span { width: 8px; height: 8px; border: 2px solid var(--caption); border-radius: 50%; background: var(--card); }

.item { display: flex; align-items: center; gap: 12px; }
.thumbnail { flex: none; width: 64px; height: 64px; border-radius: 12px; background: var(--accent-tint); object-fit: cover; }
.thumbnail.car::before { content: ""; display: block; height: 100%; background: var(--accent); mask: url(car.svg) center / 32px no-repeat; }

.avatars { display: flex; }
.avatar { display: grid; place-items: center; width: 28px; height: 28px; border: 2px solid var(--card); border-radius: 50%; color: var(--on-fill); font-size: 11px; font-weight: 700; }
.avatar + .avatar { margin-left: -8px; }
.color-0 { background: #6d28d9; }
.color-1 { background: #b45309; }
.color-2 { background: #0b5cad; }
.color-3 { background: #047857; }
.color-4 { background: #be185d; }
.color-5 { background: #0e7490; }

.button.medium { min-height: 44px; border-radius: 14px; font-size: 14px; }
.button.tinted { background: var(--accent-tint); color: var(--accent); }
.text-button { display: grid; place-items: center; min-height: 44px; padding: 0; border: 0; background: none; color: var(--accent); font: inherit; font-weight: 700; text-decoration: none; }
.text-button:active { opacity: 0.75; }

.sign-in h1 { font-size: 20px; }
.field { position: relative; margin-top: 6px; }
.field label { position: absolute; top: -9px; left: 12px; padding: 0 4px; background: var(--card); color: var(--caption); font-size: 12px; }
/* Safari on iOS zooms in on a field whose text is smaller than 16px. */
.field input { width: 100%; min-height: 52px; padding: 0 15px; border: 1.5px solid var(--strong-border); border-radius: 14px; background: none; color: inherit; font: inherit; font-size: 16px; }
.field input:focus { border-color: var(--accent); outline: 1px solid var(--accent); }
.field input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
.field-error { margin: 4px 4px 0; color: var(--danger); font-size: 12px; }
