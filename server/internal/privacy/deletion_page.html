{{define "content"}}
{{$language := .Language}}
{{with .Content}}
{{if eq .Step "closed"}}
<p role="status"><strong>{{.Text.closed}}</strong></p>
<p>{{.Text.subscription}}</p>
{{else if eq .Step "noAccount"}}
<p role="status">{{.Text.noAccount}}</p>
{{else}}
<p>{{.Text.consequences}}</p>
<p>{{.Text.subscription}}</p>
<form method="post" action="delete-account?language={{$language}}">
{{if eq .Step "email"}}
<label for="email">{{.Text.emailLabel}}</label>
<input id="email" name="email" type="email" autocomplete="email" maxlength="254" required value="{{.Email}}">
{{with .Error}}<p role="alert">{{.}}</p>{{end}}
<button>{{.Text.sendCode}}</button>
{{else}}
<input name="email" type="hidden" value="{{.Email}}">
<label for="code">{{.Text.codeLabel}} {{.Email}}</label>
<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20" required autofocus>
{{with .Error}}<p role="alert">{{.}}</p>{{end}}
<label class="checkbox"><input name="erasePosts" type="checkbox" value="true"{{if .ErasesPosts}} checked{{end}}> {{.Text.erasePosts}}</label>
<button>{{.Text.confirm}}</button>
<a href="delete-account?language={{$language}}">{{.Text.restart}}</a>
{{end}}
</form>
{{end}}
{{end}}
{{end}}
