<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Google consent (development)</title>
    <link rel="stylesheet" href="/static/base.css" />
  </head>
  <body>
    <main class="container stack">
      <form class="card stack" method="post">
        <h1>Let Farewing read your e-mail?</h1>
        <p class="secondary">This page replaces Google's in development. A new mailbox holds sample messages.</p>
        <label>Gmail address <input name="email" type="email" value="maya@example.com" required /></label>
        <button class="button" name="decision" value="allow">Allow</button>
        <button class="button small" name="decision" value="deny">Deny</button>
      </form>
    </main>
  </body>
</html>
