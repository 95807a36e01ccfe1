<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Plait</title>
  <style>{% include "style.css" %}</style>
</head>
<body>
  <header>
    <svg width="28" height="28" viewBox="-2 0 104 104" aria-hidden="true">
      {% for y in (0, 28, 56) %}
      <path d="M0 0C16 0 34 12 40 34C22 34 4 22 0 0Z" transform="translate(18 {{ y }})" fill="var(--accent)"/>
      <path d="M0 0C16 0 34 12 40 34C22 34 4 22 0 0Z" transform="translate(82 {{ y + 14 }}) scale(-1 1)" fill="#A379E2"/>
      {% endfor %}
    </svg>
    Plait
  </header>
  <main>{% block content %}{% endblock %}</main>
  <footer>
    <span>Run by {{ settings.operator_name }}</span>
    {% if settings.terms_url %}<a href="{{ settings.terms_url }}">Terms</a>{% endif %}
    {% if settings.support_email %}<a href="mailto:{{ settings.support_email }}">Help</a>{% endif %}
  </footer>
</body>
</html>
