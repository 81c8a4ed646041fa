<!doctype html>
<html lang="{{.Language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; form-action 'self'">
<title>{{.Title}} · Jalon</title>
<style>
:root { color-scheme: light dark; --top: #FFEE99; --page: #FFFFFF; --text: #16150F; --secondary: #5C5849; --border: #8A8573; --danger: #B0261B; --danger-subtle: #FDE7E3; --primary: #16150F; --on-primary: #FFFFFF }
@media (prefers-color-scheme: dark) {
  :root { --top: #332B0C; --page: #11110E; --text: #F8F6EE; --secondary: #B9B4A2; --border: #858070; --danger: #FFA397; --danger-subtle: #43201B; --primary: #FFCE1F; --on-primary: #16150F }
}
* { box-sizing: border-box }
body { margin: 0; padding: 12px 20px; background: linear-gradient(var(--top), var(--page) 420px) no-repeat var(--page); color: var(--text); font: 16px/1.55 system-ui, sans-serif; overflow-wrap: anywhere }
body > * { max-width: 640px; margin-inline: auto }
header, footer { display: flex; flex-wrap: wrap; align-items: center; column-gap: 20px }
header { justify-content: space-between }
header strong { font-size: 22px }
footer { margin-top: 32px; font-size: 14px }
a { padding-block: 11px; color: var(--secondary) }
h1 { font-size: 28px; line-height: 1.2 }
h2 { margin: 28px 0 0; font-size: 18px }
form { display: grid; gap: 12px }
label { font-weight: 600 }
input, button { min-height: 52px; padding: 0 16px; border-radius: 16px; font: inherit }
input { width: 100%; border: 1px solid var(--border); background: var(--page) }
button { border: 0; background: var(--primary); color: var(--on-primary); font-weight: 700; cursor: pointer }
.checkbox { display: flex; align-items: center; gap: 12px; font-weight: 400 }
.checkbox input { flex: none; width: 22px; accent-color: var(--primary) }
.secondary { color: var(--secondary) }
[role=alert] { margin: 0; padding: 12px 16px; border-radius: 16px; background: var(--danger-subtle); color: var(--danger) }
</style>
</head>
<body>
{{$isFrench := eq .Language "fr"}}
<header>
<strong>Jalon</strong>
{{if $isFrench}}<a href="?language=en" lang="en">English</a>{{else}}<a href="?language=fr" lang="fr">Français</a>{{end}}
</header>
<main>
<h1>{{.Title}}</h1>
{{template "content" .}}
</main>
<footer>
<a href="terms?language={{.Language}}">{{if $isFrench}}Conditions d’utilisation{{else}}Terms of use{{end}}</a>
<a href="privacy?language={{.Language}}">{{if $isFrench}}Confidentialité{{else}}Privacy{{end}}</a>
<a href="delete-account?language={{.Language}}">{{if $isFrench}}Supprimer un compte{{else}}Delete an account{{end}}</a>
</footer>
</body>
</html>
