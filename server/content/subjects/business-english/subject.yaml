id: business-english
name: Anglais des affaires
order: 2
icon: languages
