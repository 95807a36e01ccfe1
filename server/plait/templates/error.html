{% extends "base.html" %}
{% block title %}Page unavailable{% endblock %}
{% block content %}
<h1>This page didn’t load</h1>
<section>
  <p>{{ message }}</p>
  <p class="muted">At a salon? Ask at the desk: they can add you to the queue.</p>
  <div class="buttons"><a class="button" href="">Try again</a></div>
</section>
{% endblock %}
