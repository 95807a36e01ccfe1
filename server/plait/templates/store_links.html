{% if settings.app_store_url or settings.play_store_url %}
<div class="buttons">
  {% if settings.app_store_url %}<a class="button" href="{{ settings.app_store_url }}">App Store</a>{% endif %}
  {% if settings.play_store_url %}<a class="button" href="{{ settings.play_store_url }}">Google Play</a>{% endif %}
</div>
{% endif %}
