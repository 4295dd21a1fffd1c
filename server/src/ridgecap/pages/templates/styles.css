:root {
  color-scheme: light dark;
  --background: #fafbfc;
  --card: #ffffff;
  --foreground: #0f172a;
  --muted-foreground: #5b6b82;
  --border: #e2e8f0;
  --primary: #2563eb;
  --link: #2563eb;
  --sky: #dbeafe;
  --danger: #fee2e2;
  --on-danger: #991b1b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --card: #1e293b;
    --foreground: #f8fafc;
    --muted-foreground: #a8b5c7;
    --border: #334155;
    --link: #60a5fa;
    --sky: #172554;
    --danger: #7f1d1d;
    --on-danger: #fecaca;
  }
}

* { box-sizing: border-box; }
[hidden] { display: none !important; }

body {
  margin: 0;
  min-height: 100vh;
  background: linear-gradient(var(--sky), var(--background) 340px) no-repeat var(--background);
  color: var(--foreground);
  font: 16px/1.55 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
}

header, main, footer { max-width: 700px; margin: 0 auto; padding: 20px; }
header { display: flex; align-items: center; gap: 10px; font-size: 20px; font-weight: 700; letter-spacing: -0.4px; }
main { display: flex; flex-direction: column; gap: 12px; }
footer { display: flex; flex-wrap: wrap; gap: 0 24px; padding-top: 0; font-size: 14px; }
footer a { padding: 12px 0; font-weight: 600; text-decoration: none; }

h1 { margin: 0; font-size: clamp(28px, 6vw, 40px); line-height: 1.15; letter-spacing: -0.02em; }
h2 { margin: 0; font-size: 18px; line-height: 24px; letter-spacing: -0.2px; }
p, ul, ol, dl, dd { margin: 0; }
ul, ol { padding-left: 20px; }
li + li, dd + dt { margin-top: 10px; }
dt { font-weight: 600; }
dd, .lead { color: var(--muted-foreground); }
a { color: var(--link); }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }

.lead { margin-bottom: 12px; font-size: 18px; }
.card { display: flex; flex-direction: column; gap: 12px; padding: 20px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
.code { padding: 16px 8px; border-radius: 12px; background: var(--sky); font: 700 28px/36px ui-monospace, monospace; letter-spacing: 5px; text-align: center; }
.error { padding: 12px; border-radius: 12px; background: var(--danger); color: var(--on-danger); font-size: 14px; }

.field { display: flex; flex-direction: column; gap: 6px; font-size: 14px; font-weight: 500; }
.field input { width: 100%; min-height: 50px; padding: 0 14px; border: 1px solid var(--border); border-radius: 12px; background: var(--background); color: inherit; font: inherit; font-size: 16px; }
.checkbox { display: flex; align-items: center; gap: 10px; min-height: 44px; }
.checkbox input { flex: none; width: 22px; height: 22px; margin: 0; }

.button { display: block; padding: 14px 16px; border: 0; border-radius: 12px; background: var(--primary); color: #ffffff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.7; }
.button.destructive { background: #dc2626; }
