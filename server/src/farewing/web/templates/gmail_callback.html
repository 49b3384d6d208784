{% extends "base.html" %}
{% block head %}
<meta http-equiv="refresh" content="0; url={{ app_url }}">
{% endblock %}
{% block content %}
<section class="card message stack">
  <h1>{{ title }}</h1>
  <p class="secondary">Go back to Farewing to finish setting up Gmail.</p>
  <a class="button" href="{{ app_url }}">Open Farewing</a>
</section>
{% endblock %}
