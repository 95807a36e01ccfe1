{% extends "base.html" %}
{% block title %}{{ preview.salon_name }}{% endblock %}
{% block content %}
<div class="salon">
  {% if preview.cover_url %}<img src="..{{ preview.cover_url }}" alt="">{% endif %}
  <div>
    <h1>{{ preview.salon_name }}</h1>
    <p class="muted">{{ preview.branch_name }} · {{ preview.branch_address }}</p>
  </div>
</div>

<section>
  <div>
    <p class="muted">The wait now</p>
    {% if not preview.is_open %}
    <p class="status">Closed</p>
    {% if preview.opening_changes_at %}<p>Opens {{ preview.opening_changes_at.strftime("%A %d %B at %H:%M") }}</p>{% endif %}
    {% elif preview.paused %}
    <p class="status">Queue paused</p>
    <p>The salon isn’t giving out numbers at the moment.</p>
    {% elif preview.waiting_count %}
    <p class="status">About {{ preview.eta_min }} min</p>
    <p>{{ preview.waiting_count }} waiting</p>
    {% else %}
    <p class="status">Nobody waiting</p>
    {% endif %}
  </div>
</section>

<section>
  <h2>Join the queue</h2>
  <p>Get the Plait app to take a number and wait wherever you like.</p>
  {% include "store_links.html" %}
  <p>Then scan the poster again, or type this code.</p>
  <p class="code">{{ queue_code[:4] }} {{ queue_code[4:] }}</p>
  <p><a href="plait://join/{{ queue_code }}">Open the app</a> if you have it, or ask at the desk.</p>
</section>

{% if preview.services %}
<section>
  <div>
    <h2>{{ "Member prices" if preview.participating else "Prices" }}</h2>
    <p class="muted">In {{ settings.currency_code }}{{ ", when you pay from your Plait balance" if preview.participating }}</p>
  </div>
  <table>
    {% for service in preview.services %}
    {% set price_cents = service.member_price_cents if preview.participating else service.price_cents %}
    <tr>
      <th scope="row">{{ service.name }}</th>
      <td>
        <strong>{{ "from " if service.is_from_price }}{{ price_cents | units }}</strong>
        {% if price_cents < service.price_cents %}<span class="muted">Standard {{ service.price_cents | units }}</span>{% endif %}
      </td>
    </tr>
    {% endfor %}
  </table>
</section>
{% endif %}
{% endblock %}
