{{define "content"}}
<p class="secondary">{{if eq .Language "fr"}}Version du{{else}}Version of{{end}} <time>{{.Content.UpdatedOn}}</time></p>
{{range .Content.Sections}}
<h2>{{.Heading}}</h2>
{{range .Paragraphs}}<p>{{.}}</p>
{{end}}
{{end}}
{{end}}
