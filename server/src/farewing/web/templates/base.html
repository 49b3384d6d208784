<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex, nofollow">
    <meta name="referrer" content="no-referrer">
    <meta property="og:site_name" content="Farewing">
    <meta property="og:title" content="{{ title }}">
    <title>{{ title }} · Farewing</title>
    <link rel="icon" href="/static/mark.svg">
    <link rel="stylesheet" href="/static/base.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <div class="container row spread">
        <span class="wordmark">farewing</span>
        {% if app_path is defined and app_path %}
        <a class="button small" href="farewing://{{ app_path }}">Open in the app</a>
        {% endif %}
      </div>
    </header>
    <main class="container stack">
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
