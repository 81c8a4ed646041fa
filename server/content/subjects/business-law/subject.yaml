id: business-law
name: Droit des affaires
order: 4
icon: scale
