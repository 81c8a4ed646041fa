id: corporate-finance
name: Finance d’entreprise
order: 1
icon: chartCandlestick
