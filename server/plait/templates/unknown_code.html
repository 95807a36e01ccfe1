{% extends "base.html" %}
{% block title %}Code not in use{% endblock %}
{% block content %}
<h1>This code isn’t in use</h1>
<p>The salon may have replaced its poster. Look for a newer one, or ask at the desk: they can add you to the queue.</p>
<section>
  <h2>Find a salon near you</h2>
  <p>The Plait app shows each salon’s wait and member prices.</p>
  {% include "store_links.html" %}
</section>
{% endblock %}
