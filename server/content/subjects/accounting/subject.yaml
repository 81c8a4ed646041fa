id: accounting
name: Comptabilité
order: 3
icon: calculator
