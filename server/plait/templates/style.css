:root {
  color-scheme: light dark;
  --primary: #6537c0;
  --accent: #6537c0;
  --text: #1d035f;
  --muted: #67617e;
  --background: #faf9fc;
  --surface: #fff;
  --tint: #f1ecfd;
  --border: #e7ddfc;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #7a4bd6;
    --accent: #c4a8f5;
    --text: #faf7fd;
    --muted: #b7a8da;
    --background: #0a0124;
    --surface: #160645;
    --tint: #291068;
    --border: #2f1870;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 30rem; margin: auto; padding: 1rem 1.25rem; overflow-wrap: anywhere;
  font: 1rem/1.45 system-ui, sans-serif; color: var(--text); background: var(--background);
}
header { display: flex; align-items: center; gap: 0.25rem; font-size: 1.25rem; font-weight: 700; }
main { display: grid; gap: 1rem; margin: 1rem 0; }
footer { display: flex; flex-wrap: wrap; align-items: center; font-size: 0.875rem; }
footer span { flex: auto; color: var(--muted); }
footer a { padding: 0.75rem 0.5rem; }
h1 { font-size: 1.625rem; line-height: 1.2; }
h2 { font-size: 1.125rem; }
a { color: var(--accent); font-weight: 600; }
img { width: 4rem; height: 4rem; border-radius: 1rem; object-fit: cover; }
ol, ul { display: grid; gap: 0.375rem; padding-left: 1.25rem; }
table { width: 100%; border-collapse: collapse; }
tr {
  display: flex; flex-wrap: wrap; align-items: center; column-gap: 0.75rem;
  padding: 0.625rem 0; border-top: 1px solid var(--border);
}
th { flex: 1 1 6rem; padding: 0; text-align: left; font-weight: 600; }
td { margin-left: auto; padding: 0; text-align: right; }
td strong { display: block; color: var(--accent); }
section {
  display: grid; gap: 0.75rem; padding: 1rem;
  border: 1px solid var(--border); border-radius: 1rem; background: var(--surface);
}
.salon { display: flex; align-items: center; gap: 0.875rem; }
.muted { color: var(--muted); font-size: 0.875rem; }
.status { font-size: 2rem; line-height: 1.25; font-weight: 700; }
.code {
  padding: 0.625rem; border-radius: 0.75rem; background: var(--tint); user-select: all;
  text-align: center; font-size: 1.625rem; font-weight: 700; letter-spacing: 0.1em;
}
.buttons { display: flex; flex-wrap: wrap; gap: 0.5rem; }
.button {
  flex: 1 0 auto; padding: 0.8125rem 0.5rem; border-radius: 0.875rem;
  text-align: center; text-decoration: none; color: #fff; background: var(--primary);
}
