id: macroeconomics
name: Macroéconomie
order: 6
icon: globe
