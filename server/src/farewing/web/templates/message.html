{% extends "base.html" %}
{% block content %}
<section class="card message">
  <h1>{{ title }}</h1>
  <p class="secondary">{{ message }}</p>
</section>
{% endblock %}
