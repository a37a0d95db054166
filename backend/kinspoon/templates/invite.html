<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:title" content="You’re invited to a Family Cookbook" />
    <meta property="og:description" content="Kinspoon is the recipe box your whole family keeps." />
    <title>Your Kinspoon invite</title>
    <style>
      :root {
        --background: #f6f1e8;
        --text: #22342b;
        --text-muted: #5b6860;
        --primary: #486154;
        --on-primary: #ffffff;
        --primary-soft: #dce8df;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #141a16;
          --text: #f3efe6;
          --text-muted: #b1bbb2;
          --primary: #a9c8b2;
          --on-primary: #14211a;
          --primary-soft: #364a3e;
        }
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: var(--background);
        color: var(--text);
        font-family: system-ui, sans-serif;
        line-height: 1.4;
        text-align: center;
      }
      main {
        max-width: 22rem;
        padding: 1.25rem;
      }
      svg {
        width: 5rem;
        height: 5rem;
        border-radius: 1.25rem;
      }
      h1 {
        font-family: Georgia, serif;
        font-size: 1.875rem;
        line-height: 1.2;
      }
      p {
        color: var(--text-muted);
      }
      a {
        display: block;
        margin-bottom: 2rem;
        padding: 1rem;
        border-radius: 2rem;
        background: var(--primary);
        color: var(--on-primary);
        font-weight: 600;
        text-decoration: none;
      }
      .code {
        padding: 1.25rem 0;
        border-radius: 1.25rem;
        background: var(--primary-soft);
        color: var(--text);
        font-size: 2rem;
        font-weight: 700;
        letter-spacing: 0.12em;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <main>
      <div aria-hidden="true">{% include "icon.svg" %}</div>
      {% if code %}
      <h1>You’re invited to a Family Cookbook</h1>
      <a href="kinspoon://invite/{{ code }}">Open in Kinspoon</a>
      <p>New to Kinspoon? Install the app, sign in, then tap Cookbooks and Join, and enter this code.</p>
      <p class="code">{{ code[:4] }} {{ code[4:] }}</p>
      {% else %}
      <h1>This invite link is incomplete</h1>
      <p>Ask the person who invited you to send it again.</p>
      {% endif %}
    </main>
  </body>
</html>
