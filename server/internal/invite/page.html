<!doctype html>
<html lang="{{.Text.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#0a0d12" />
    <meta property="og:title" content="{{.Text.Title}}" />
    <meta property="og:site_name" content="Yamabiko" />
    <title>Yamabiko</title>
    <style>
      body {
        margin: 0;
        min-height: 100vh;
        display: grid;
        place-items: center;
        background: radial-gradient(120% 60% at 50% 0, #16324a, #0a0d12 70%) #0a0d12;
        color: #fff;
        font:
          17px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        box-sizing: border-box;
        width: min(100%, 420px);
        padding: 32px 20px;
      }
      h1 {
        margin: 8px 0 24px;
        font-size: 26px;
        line-height: 1.25;
      }
      p {
        margin: 0;
        color: #b4bfce;
        font-size: 15px;
      }
      section {
        padding: 20px;
        border: 1px solid #ffffff21;
        border-radius: 20px;
        background: #ffffff0f;
      }
      strong {
        font-size: 42px;
        letter-spacing: 0.12em;
        user-select: all;
      }
      a {
        display: block;
        margin: 20px 0;
        padding: 15px;
        border-radius: 28px;
        background: #7dd3fc;
        color: #0a0d12;
        font-weight: 700;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <main>
      <p>Yamabiko</p>
      {{if .Code}}
      <h1>{{.Text.Title}}</h1>
      <section>
        <p>{{.Text.CodeLabel}}</p>
        <strong>{{.Code}}</strong>
      </section>
      <a href="yamabiko://r/{{.Code}}">{{.Text.OpenApp}}</a>
      <p>{{.Text.Hint}}</p>
      {{else}}
      <h1>{{.Text.InvalidTitle}}</h1>
      <p>{{.Text.InvalidHint}}</p>
      {{end}}
    </main>
  </body>
</html>
