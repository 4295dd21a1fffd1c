<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Inbox ({{ emails | length }}) · Ridgecap</title>
    <style>
      body { max-width: 760px; margin: 0 auto; padding: 32px 16px; background: #FAFBFC; color: #0F172A; font: 15px/1.5 Inter, system-ui, sans-serif; }
      header { display: flex; flex-wrap: wrap; gap: 16px; align-items: end; justify-content: space-between; margin-bottom: 24px; }
      h1, p { margin: 0; }
      input, button { padding: 10px 14px; border: 1px solid #E2E8F0; border-radius: 10px; font: inherit; }
      button { border-color: #2563EB; background: #2563EB; color: #FFFFFF; font-weight: 600; cursor: pointer; }
      details, .empty { margin-bottom: 12px; overflow: hidden; border: 1px solid #E2E8F0; border-radius: 14px; background: #FFFFFF; }
      summary { display: grid; grid-template-columns: 1fr auto; column-gap: 16px; padding: 14px 18px; cursor: pointer; overflow-wrap: anywhere; }
      summary:hover { background: #F8FAFC; }
      iframe { display: block; width: 100%; height: 660px; border: 0; border-top: 1px solid #E2E8F0; }
      .muted { color: #5B6B82; }
      .empty { padding: 48px 24px; text-align: center; }
    </style>
  </head>
  <body>
    <header>
      <div>
        <h1>Inbox</h1>
        <p class="muted">E-mail from your development server</p>
      </div>
      <form>
        <input type="search" name="to" value="{{ recipient }}" placeholder="Recipient's address" aria-label="Recipient's address">
        <button>Refresh</button>
      </form>
    </header>
    <main>
      {% for email in emails %}
      <details name="email" {{ "open" if loop.first }}>
        <summary>
          <strong>{{ email.subject }}</strong>
          <time class="muted">{{ email.received_at.astimezone().strftime("%H:%M:%S") }}</time>
          <span class="muted">To {{ email.to }}</span>
        </summary>
        <iframe sandbox title="{{ email.subject }}" srcdoc="{{ email.html }}"></iframe>
      </details>
      {% else %}
      <div class="empty">
        <strong>No e-mail yet</strong>
        <p class="muted">Register, invite someone or send a quote, then refresh.</p>
      </div>
      {% endfor %}
    </main>
  </body>
</html>
