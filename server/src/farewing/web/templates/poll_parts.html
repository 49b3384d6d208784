{% macro leg_line(snapshot, leg) %}
{% set first, last = leg.flights[0], leg.flights[-1] %}
{% set airline = find_main_airline(snapshot, leg) %}
{% set stop_codes = leg.flights[1:] | map(attribute="origin") | list %}
{% set day_offset = (last.arrival_at.date() - first.departure_at.date()).days %}
<div class="leg">
  <svg class="airline" viewBox="0 0 32 32" role="img" aria-label="{{ airline.name }}">
    <rect width="32" height="32" rx="10" fill="{{ airline.color or 'currentColor' }}"/>
    <text x="16" y="20.5">{{ airline.code }}</text>
  </svg>
  <div>
    <strong class="tabular">{{ first.departure_at.strftime("%H:%M") }}</strong>
    <p class="caption">{{ first.origin }}</p>
  </div>
  <div class="route caption">
    {{ format_minutes(leg.duration_minutes) }}
    <div class="line">{% for _ in stop_codes %}<span></span>{% endfor %}</div>
    {% if stop_codes %}
    {{ format_count(stop_codes | length, "stop") }} · {{ stop_codes | join(", ") }}
    {% else %}
    <b>Nonstop</b>
    {% endif %}
  </div>
  <div class="arrival">
    <strong class="tabular">{{ last.arrival_at.strftime("%H:%M") }}</strong>{% if day_offset %}<sup>{{ "%+d" | format(day_offset) }}</sup>{% endif %}
    <p class="caption">{{ last.destination }}</p>
  </div>
</div>
{% endmacro %}

{% macro flight_item(snapshot) %}
{% for leg in snapshot.legs %}{{ leg_line(snapshot, leg) }}{% endfor %}
<p class="row">
  <span class="caption">{{ list_airline_names(snapshot) | join(", ") }}</span>
  {% if has_self_transfer(snapshot) %}<span class="badge warning">Self-transfer</span>{% endif %}
  {% if snapshot.offer.payload.bag_fee is none %}<span class="badge warning">Bag fee not included</span>{% endif %}
</p>
{% endmacro %}

{% macro hotel_item(hotel, rate) %}
<div class="item">
  {% if hotel.photo_urls %}<img class="thumbnail" src="{{ hotel.photo_urls[0] }}" alt="">{% endif %}
  <div>
    <h3>{{ hotel.name }}</h3>
    <p class="caption">
      {% if hotel.stars %}{{ format_count(hotel.stars, "star") }} · {% endif %}
      {% if hotel.rating %}Rated {{ hotel.rating }} · {% endif %}
      {{ hotel.address }}
    </p>
    <p class="caption">{{ rate.room_name }}{% if rate.has_breakfast %} · With breakfast{% endif %}</p>
  </div>
</div>
{% endmacro %}

{% macro car_item(car) %}
<div class="item">
  <span class="thumbnail car"></span>
  <div>
    <h3>{{ car.model }} or similar</h3>
    <p class="caption">{{ car.supplier_name }} · {{ car.transmission | capitalize }} · {{ format_count(car.seats, "seat") }}</p>
    <p class="caption">{{ car.pickup.address }}</p>
  </div>
</div>
{% endmacro %}

{% macro meet_up_item(fare, currency) %}
<div>
  <h3>{{ fare.destination.city }}</h3>
  <p class="caption">{{ format_dates(fare.departure_date, fare.return_date or fare.departure_date) }}</p>
</div>
<div class="row">
  {% for origin_fare in fare.origin_fares %}
  <span class="badge">From {{ origin_fare.origin.city }} · {{ format_price(origin_fare.price, currency) }}</span>
  {% endfor %}
</div>
{% endmacro %}

{% macro poll_item(item) %}
{% if item.kind == "flight" %}
{{ flight_item(item.snapshot) }}
{% elif item.kind == "hotel" %}
{{ hotel_item(item.snapshot.hotels[0], item.snapshot.offer.payload) }}
{% elif item.kind == "car" %}
{{ car_item(item.snapshot.cars[0]) }}
{% else %}
{{ meet_up_item(item.fare, item.currency) }}
{% endif %}
{% endmacro %}

{% macro csrf_field() %}<input type="hidden" name="csrf_token" value="{{ csrf_token }}">{% endmacro %}
