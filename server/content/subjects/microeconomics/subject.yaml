id: microeconomics
name: Microéconomie
order: 5
icon: chartLine
