/* Subsets of assets/fonts: pyftsubset FILE --unicodes=20-24F,1E00-1EFF,2000-22FF --layout-features+=tnum --flavor=woff2 */
@font-face { font-family: "Farewing Sans"; font-weight: 400; font-display: swap; src: url(FarewingSans-Regular.latin.woff2); }
@font-face { font-family: "Farewing Sans"; font-weight: 700; font-display: swap; src: url(FarewingSans-Bold.latin.woff2); }

/* The colours and sizes of the app's theme. */
:root {
  --accent-fill: #1344ff;
  --accent: #1344ff;
  --accent-tint: #f0f4ff;
  --on-fill: #ffffff;
  --page: #f1f3f5;
  --card: #ffffff;
  --inset: #f8f9fa;
  --text: #1a1a1a;
  --secondary: #4b5563;
  --caption: #636b78;
  --border: #e5e7eb;
  --strong-border: #d1d5db;
  --neutral-tint: #f3f4f6;
  --success: #15803d;
  --success-tint: #ecfdf3;
  --warning: #b45309;
  --warning-tint: #fffbeb;
  --danger: #c81e1e;
  --danger-tint: #fef2f2;
  --hotel: #6d28d9;
  --hotel-tint: #f5f3ff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent-fill: #3b63ff;
    --accent: #8fa8ff;
    --accent-tint: #1a2342;
    --page: #0c0f14;
    --card: #171b22;
    --inset: #20252e;
    --text: #f3f4f6;
    --secondary: #c3c9d4;
    --caption: #9aa3b2;
    --border: #2a303b;
    --strong-border: #3b4350;
    --neutral-tint: #20252e;
    --success: #5ad68c;
    --success-tint: #12281c;
    --warning: #f6be55;
    --warning-tint: #2d2310;
    --danger: #ff8585;
    --danger-tint: #331618;
    --hotel: #bba4ff;
    --hotel-tint: #231b3d;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  background: var(--page);
  color: var(--text);
  font: 14px/1.45 "Farewing Sans", system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 { font-size: 24px; line-height: 1.25; letter-spacing: -0.5px; }
h2, h3 { font-size: 16px; letter-spacing: -0.1px; }
a { color: var(--accent); }

.container { max-width: 640px; margin: 0 auto; padding: 16px; }
.stack { display: flex; flex-direction: column; gap: 12px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.spread { justify-content: space-between; }

.site-header { background: var(--card); border-bottom: 1px solid var(--border); }
.site-header .container { min-height: 56px; padding-block: 6px; }
.wordmark { display: flex; align-items: center; gap: 4px; color: var(--accent); font-size: 24px; font-weight: 700; letter-spacing: -0.5px; }
.wordmark::before { content: ""; width: 26px; height: 26px; background: currentColor; mask: url(mark.svg); }

.card { padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
.inset { padding: 12px; border-radius: 14px; background: var(--inset); }
.message { display: grid; gap: 8px; padding: 40px 24px; text-align: center; }

.secondary { color: var(--secondary); }
.caption { color: var(--caption); font-size: 12px; }
.tabular { font-variant-numeric: tabular-nums; }

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 54px;
  padding: 8px 16px;
  border: 0;
  border-radius: 18px;
  background: var(--accent-fill);
  color: var(--on-fill);
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  text-decoration: none;
}
.button.small { min-height: 44px; border-radius: 999px; background: var(--accent-tint); color: var(--accent); font-size: 14px; }
.button:active { opacity: 0.75; }

.badge { display: inline-block; padding: 3px 8px; border-radius: 6px; background: var(--neutral-tint); color: var(--secondary); font-size: 12px; font-weight: 700; }
.accent { background: var(--accent-tint); color: var(--accent); }
.success { background: var(--success-tint); color: var(--success); }
.warning { background: var(--warning-tint); color: var(--warning); }
.danger { background: var(--danger-tint); color: var(--danger); }
.hotel { background: var(--hotel-tint); color: var(--hotel); }
