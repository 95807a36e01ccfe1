{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your Plait account</h1>
<section>
  <h2>In the app</h2>
  <ol>
    <li>Sign in and open <strong>Me</strong>.</li>
    <li>Choose <strong>Delete account</strong> and confirm.</li>
  </ol>
  <p>Your account is deleted at once. {{ settings.operator_name }} pays any remaining balance back to you. Unused service cards and coupons are lost.</p>
</section>
{% if settings.support_email %}
<section>
  <h2>Without the app</h2>
  <p>Write to {{ settings.support_email }} from the address that you sign in with.</p>
  <a class="button" href="mailto:{{ settings.support_email }}?subject=Delete%20my%20Plait%20account">Request deletion by email</a>
</section>
{% endif %}
<section>
  <h2>What is deleted</h2>
  <p>Your name, email address, phone number, hair profile, visit notes, voice recordings, salon memberships and sign-ins.</p>
  <h2>What is kept</h2>
  <ul>
    <li>Bills, payments and queue tickets stay in the salons’ records, without your name.</li>
    <li>If you are owed money, your email address is kept until 30 days after it is paid.</li>
  </ul>
</section>
{% endblock %}
