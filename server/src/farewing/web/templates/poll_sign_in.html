{% extends "base.html" %}
{% from "poll_parts.html" import csrf_field, poll_item with context %}

{% macro text_field(name, label) %}
{% set message = error.field_errors.get(name) if error else none %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" value="{{ form[name] }}" required {{ kwargs | xmlattr }}
    {% if message %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
  {% if message %}<p id="{{ name }}-error" class="field-error" role="alert">{{ message }}</p>{% endif %}
</div>
{% endmacro %}

{% block head %}
<link rel="stylesheet" href="/static/poll.css">
{% endblock %}

{% block content %}
{% for option in poll.options if option.id == form.option_id %}
<article class="card stack option voted">
  <div class="row spread"><h2>{{ poll.title }}</h2><strong class="price tabular">{{ format_price(option.price, option.currency) }}</strong></div>
  {{ poll_item(option.item) }}
</article>
{% endfor %}

<form class="card stack sign-in" method="post" action="/p/{{ poll.token }}/{{ 'code' if step == 'email' else 'sign-in' }}">
  {{ csrf_field() }}
  <input type="hidden" name="option_id" value="{{ form.option_id }}">
  {% if error and not error.field_errors %}<p class="notice danger" role="alert">{{ error.message }}</p>{% endif %}
  {% if step == "email" %}
  <h1>Sign in to vote</h1>
  <p class="secondary">We'll e-mail you a code. The group sees your name, never your address.</p>
  {{ text_field("name", "Your name", autocomplete="name", maxlength=80) }}
  {{ text_field("email", "E-mail", inputmode="email", autocomplete="email", autocapitalize="none", spellcheck="false", maxlength=254) }}
  <button class="button">Send code</button>
  <p class="caption">This creates a Farewing account. If you already have one, your vote appears under its name.</p>
  {% else %}
  <h1>Check your e-mail</h1>
  <p class="secondary">We sent a 6-digit code to <bdi>{{ form.email | trim }}</bdi>.</p>
  <input type="hidden" name="name" value="{{ form.name }}">
  <input type="hidden" name="email" value="{{ form.email }}">
  {{ text_field("code", "Code", inputmode="numeric", autocomplete="one-time-code", maxlength=32, autofocus="") }}
  <button class="button">Sign in and vote</button>
  <div class="row spread">
    <button class="text-button" formaction="/p/{{ poll.token }}/code" formnovalidate>Send a new code</button>
    <button class="text-button" formaction="/p/{{ poll.token }}/vote" formnovalidate>Use another address</button>
  </div>
  {% endif %}
</form>
<a class="text-button" href="/p/{{ poll.token }}">Back to the poll</a>
{% endblock %}
