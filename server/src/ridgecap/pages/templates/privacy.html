{% extends "layout.html" %}
{% block heading %}Your privacy{% endblock %}
{% block lead %}Ridgecap holds what a builder needs to quote, build and look after a home. It has no advertising or tracking, and your details are never sold.{% endblock %}
{% block content %}
<section class="card">
  <h2>What we hold</h2>
  <dl>
    <dt>Contact details</dt>
    <dd>Your name, e-mail, phone number and site address, entered by you or your builder.</dd>
    <dt>What people add</dt>
    <dd>Enquiries, quotes, house templates, price lists, colour choices, variations, site notes, photos, documents, signatures on variations and handovers, maintenance requests, comments and messages.</dd>
    <dt>Invoices and payments</dt>
    <dd>Progress claims, the builder's bank details, and the date, amount and reference of each payment that the builder records. Ridgecap takes no payments, and never asks for a customer's card or bank details.</dd>
    <dt>Imported spreadsheets</dt>
    <dd>The rows that a builder imports, which can include the contact details of people who enquired. The file itself isn't kept.</dd>
    <dt>Location</dt>
    <dd>Where a staff member was when they added a site note, if they allow it. It is never read in the background, and location tags are removed from photos.</dd>
    <dt>Identifiers</dt>
    <dd>Random numbers for your account and for each installation of the app. Your IP address is logged by the server and used to limit password guessing.</dd>
    <dt>Crash reports</dt>
    <dd>Where the app failed, your phone's model and system, and your member number. Nothing you typed is included.</dd>
  </dl>
</section>
<section class="card">
  <h2>Who sees it</h2>
  <dl>
    <dt>Your builder's staff</dt>
    <dd>They see their own company's records, and its admins can export them. No other builder can see them.</dd>
    <dt>Customers</dt>
    <dd>They see their own quotes, home, variations, invoices and payments, and the notes shared with them. They never see drafts, private notes, locations or other customers.</dd>
    <dt>Service providers</dt>
    <dd>Our hosting and e-mail providers handle data to run the service, including the invoices that are e-mailed to you. Crash reports go to Google's Firebase Crashlytics.</dd>
  </dl>
</section>
<section class="card">
  <h2>On your phone</h2>
  <p>The app keeps a copy of your records so it works without signal. The copy is left out of phone backups, and signing out deletes it.</p>
  <p>The camera, photos, location and alerts are all optional. You can turn each off in your phone's settings.</p>
</section>
<section class="card">
  <h2>How long it's kept</h2>
  <ul>
    <li>Your sign-in and profile stay until you <a href="account-deletion">delete your account</a>. Your password is stored only as a one-way hash.</li>
    <li>Contract records, such as signed variations, invoices and payments, belong to the builder, and stay after an account is deleted.</li>
    <li>A photo is erased 90 days after the last record that uses it is removed.</li>
    <li>Deleted details can stay for about a week in an export that the builder made, for 90 days in the server's record of recent changes, and in server backups until those are replaced.</li>
  </ul>
</section>
<section class="card">
  <h2>Your choices</h2>
  <p>You can change your name, phone number, password and e-mail updates in the app. To see or correct a builder's records about you, ask the builder.</p>
  <p>For anything else, or to make a complaint, write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</section>
{% endblock %}
