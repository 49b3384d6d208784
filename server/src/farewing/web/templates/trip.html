{% extends "base.html" %}

{% macro day_label(value) %}{{ value.strftime("%a, %b") }} {{ value.day }}{% endmacro %}

{% macro flight_card(flight, status) %}
{% set day_offset = (flight.end_at.date() - flight.start_at.date()).days %}
<h3>{{ flight.start_location.city }} to {{ flight.end_location.city }}</h3>
{% if status and status.progress_percent is not none %}
<progress max="100" value="{{ status.progress_percent }}" aria-label="Flight progress"></progress>
{% endif %}
<p class="caption tabular">
  Lands {{ flight.end_at.strftime("%H:%M") }}
  {%- if status and status.scheduled_arrival_at %} <s>{{ status.scheduled_arrival_at.strftime("%H:%M") }}</s>{% endif %}
  {% if day_offset %} on {{ day_label(flight.end_at) }}{% endif %} ·
  <span class="duration">{{ format_duration(flight.end_at - flight.start_at) }}</span>
</p>
<p class="caption">
  {{ flight.start_location.code }} – {{ flight.end_location.code }} · {{ flight.airline.name }}
  {% if flight.operating_number %} · operated as {{ flight.operating_carrier }} {{ flight.operating_number }}{% endif %}
  {% if flight.departure_terminal %} · Terminal {{ flight.departure_terminal }}{% endif %}
</p>
{% if status %}<p class="caption status-details">{{ status.details | join(" · ") }}</p>{% endif %}
{% endmacro %}

{% macro stay_card(segment, end_label) %}
<h3>{{ segment.name }}</h3>
<p class="caption">{{ segment.start_location.address or segment.start_location.name }}</p>
<p class="caption tabular">
  {{ end_label }} {{ day_label(segment.end_at) }}, {{ segment.end_at.strftime("%H:%M") }}
  {% if segment.end_location.name != segment.start_location.name %} · {{ segment.end_location.name }}{% endif %}
</p>
{% endmacro %}

{% macro layover_card(layover) %}
<div class="layover inset {{ 'danger' if layover.is_tight else 'secondary' }}">
  <div class="row spread">
    <strong>{{ "Tight connection" if layover.is_tight else "Layover in " ~ layover.city }}</strong>
    {% if not layover.is_missed %}<strong class="duration tabular">{{ format_duration(layover.duration) }}</strong>{% endif %}
  </div>
  {% if layover.is_missed %}<p>The next flight leaves before this one lands</p>{% endif %}
  {% if layover.arrival_airport != layover.departure_airport %}
  <p>Change airports from {{ layover.arrival_airport }} to {{ layover.departure_airport }}</p>
  {% endif %}
</div>
{% endmacro %}

{% block head %}
<link rel="stylesheet" href="/static/trip.css">
<script type="module" src="/static/live-page.js"></script>
{% endblock %}

{% block content %}
<section class="card trip-heading">
  <span class="badge accent">Shared trip</span>
  <h1>{{ title }}</h1>
  <p class="secondary">{{ dates }} · all times are local</p>
  <div class="row">
    <a class="button small" href="{{ subscription_url }}">Subscribe in my calendar</a>
    <a class="button small" href="{{ feed_url }}" download="trip.ics">Download</a>
  </div>
</section>

<p id="offline-notice" class="inset warning" role="alert" hidden>Offline — showing last known data</p>

<section id="live-content" class="card stack" data-subscriptions='{{ subscriptions | tojson }}'>
  {% for day, entries in days %}
  <h2>{{ day.strftime("%A, %B") }} {{ day.day }}</h2>
  <ol class="timeline">
    {% for entry in entries %}
    {% set segment, status = entry.segment, entry.status %}
    <li class="{{ 'cancelled' if segment.is_cancelled else '' }}">
      <div class="time">
        <strong class="tabular">{{ segment.start_at.strftime("%H:%M") }}</strong>
        <span class="caption">{{ segment.start_location.city }}</span>
      </div>
      <div class="rail"></div>
      <article class="inset">
        <div class="row spread">
          {% if segment.kind == "flight" %}
          <span class="badge accent">{{ segment.carrier }} {{ segment.number }}</span>
          {% elif segment.kind == "hotel" %}
          <span class="badge hotel">Check-in</span>
          {% else %}
          <span class="badge success">Car pick-up</span>
          {% endif %}
          {% if segment.is_cancelled %}<span class="badge danger">Cancelled</span>{% endif %}
          {% if status %}<span class="badge {{ status.tone }}">{{ status.label }}</span>{% endif %}
        </div>
        {% if segment.kind == "flight" %}
        {{ flight_card(segment, status) }}
        {% else %}
        {{ stay_card(segment, "Check-out" if segment.kind == "hotel" else "Drop-off") }}
        {% endif %}
      </article>
    </li>
    {% if segment.id in layovers_by_inbound_id %}
    <li>
      <div class="rail continued"></div>
      {{ layover_card(layovers_by_inbound_id[segment.id]) }}
    </li>
    {% endif %}
    {% endfor %}
  </ol>
  {% endfor %}
</section>
{% endblock %}
