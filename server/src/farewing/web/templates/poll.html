{% extends "base.html" %}
{% from "poll_parts.html" import csrf_field, poll_item with context %}

{% block head %}
<meta name="description" content="{{ link_description }}">
<meta property="og:type" content="website">
<meta property="og:url" content="{{ poll.url }}">
<meta property="og:description" content="{{ link_description }}">
<meta property="og:image" content="{{ image_url }}">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="630">
<meta name="twitter:card" content="summary_large_image">
<link rel="stylesheet" href="/static/poll.css">
<script type="module" src="/static/live-page.js"></script>
{% endblock %}

{% block content %}
{% if error %}<p class="notice danger" role="alert">{{ error.message }}</p>{% endif %}
<p id="offline-notice" class="notice warning" role="alert" hidden>Offline — showing last known data</p>
<div id="live-content" class="stack" data-subscriptions='{{ [["poll", poll.token]] | tojson }}'>
  <section>
    <div class="poll-heading">
      <h1>{{ poll.title }}</h1>
      {% if poll.is_closed %}<span class="badge closed">Closed</span>{% else %}<span class="badge success live">Live</span>{% endif %}
    </div>
    {% if common_search %}<p class="secondary">{{ common_search }}</p>{% endif %}
    <p class="secondary">{% if poll.owner_name %}From <bdi>{{ poll.owner_name }}</bdi> · {% endif %}{{ summary }}</p>
  </section>

  {% if result %}<p class="notice {{ 'success' if poll.winner_count == 1 else 'warning' }}">{{ result }}</p>{% endif %}

  {% for option in poll.options | sort(attribute="is_winner", reverse=true) %}
  {% set is_voted = option.id == poll.voted_option_id %}
  <article class="card stack option{{ ' winner' if option.is_winner }}{{ ' voted' if is_voted and not poll.is_closed }}">
    <div id="item-{{ option.id }}" class="stack">
      {% if not common_search %}<h2>{{ describe_search(option.item) }}</h2>{% endif %}
      {{ poll_item(option.item) }}
    </div>
    <progress aria-label="Share of the votes" value="{{ option.vote_count }}" max="{{ poll.vote_count or 1 }}"></progress>
    <div class="row">
      <strong class="price tabular">{{ format_price(option.price, option.currency) }}</strong>
      <span class="avatars" aria-hidden="true">
        {% for name in option.voter_names[:3] %}
        <span class="avatar color-{{ select_avatar_color(name) }}">{{ name[:1] | upper or "?" }}</span>
        {% endfor %}
      </span>
      <span class="caption vote-count">{{ format_count(option.vote_count, "vote") if option.vote_count else "No votes" }}</span>
      {% if poll.is_closed %}
      {% if is_voted %}<span class="badge accent">Your vote</span>{% endif %}
      {% if option.is_winner %}<span class="badge success">{{ "Winner" if poll.winner_count == 1 else "Tied" }}</span>{% endif %}
      {% else %}
      <form method="post" action="/p/{{ poll.token }}/vote">
        {{ csrf_field() }}
        <button id="vote-{{ option.id }}" class="button medium{{ ' tinted' if not is_voted }}" name="option_id" value="{{ option.id }}" aria-describedby="item-{{ option.id }}">
          {{- "Your vote" if is_voted else "Vote" -}}
        </button>
      </form>
      {% endif %}
    </div>
    {% if option.voter_names %}
    <p class="caption voters">{% for name in option.voter_names %}<bdi>{{ name or "A traveller" }}</bdi>{{ ", " if not loop.last }}{% endfor %}</p>
    {% endif %}
  </article>
  {% endfor %}

  {% if poll.hidden_option_count %}
  <p class="notice accent">Sign in to the Farewing app to see {{ format_count(poll.hidden_option_count, "more option" if poll.options else "option") }}.</p>
  {% endif %}

  {% if voter_name is not none %}
  <form class="row spread" method="post" action="/p/{{ poll.token }}/sign-out">
    {{ csrf_field() }}
    <span class="secondary">Signed in as <bdi>{{ voter_name }}</bdi></span>
    <button class="text-button">Sign out</button>
  </form>
  {% endif %}
  <p class="caption">Prices are totals for the whole party. Farewing checks them again before you book.</p>
</div>
{% endblock %}
