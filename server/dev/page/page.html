<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Farewing development</title>
    <style>
      * { box-sizing: border-box; }
      body { margin: 0 auto; max-width: 960px; padding: 16px; background: #f1f3f5; color: #1a1a1a; font: 15px/1.45 system-ui, sans-serif; }
      section { margin: 16px 0; padding: 20px; border: 1px solid #e5e7eb; border-radius: 20px; background: #fff; overflow-x: auto; }
      h2 { margin: 0 0 4px; font-size: 18px; }
      p { margin: 0 0 12px; color: #4b5563; }
      form { display: grid; grid-template-columns: repeat(auto-fill, minmax(260px, 1fr)); gap: 12px; align-items: end; }
      form + form, form + p { margin-top: 16px; }
      label { display: grid; gap: 4px; color: #4b5563; font-size: 12px; }
      input, select, textarea, button { width: 100%; min-height: 44px; padding: 0 12px; border: 1px solid #d1d5db; border-radius: 12px; background: #fff; font: 15px system-ui, sans-serif; }
      button { border: 0; background: #1344ff; color: #fff; font-weight: 700; cursor: pointer; }
      output { grid-column: 1 / -1; color: #15803d; }
      output.error { color: #c81e1e; }
      table { width: 100%; margin-top: 12px; border-collapse: collapse; font-size: 14px; }
      th { color: #636b78; font-size: 12px; text-align: left; }
      td { padding: 8px 12px 8px 0; border-top: 1px solid #f3f4f6; vertical-align: top; white-space: pre-line; }
    </style>
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <h1>Farewing development</h1>
    <!-- sections -->
  </body>
</html>
