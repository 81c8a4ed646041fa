id: business-english-meetings
title: Réunions et présentations
cards:
- id: card-01
  front: the agenda
  back: 'L’ordre du jour

    There are three items on the agenda.'
- id: card-02
  front: the minutes
  back: 'Le compte rendu

    Who is taking the minutes?'
- id: card-03
  front: to chair a meeting
  back: Présider une réunion
- id: card-04
  front: to attend
  back: 'Assister à

    Twelve people attended the workshop.'
- id: card-05
  front: an action item
  back: Une tâche décidée en réunion
- id: card-06
  front: to raise an issue
  back: 'Soulever un problème

    She raised an issue about safety.'
- id: card-07
  front: to move on to
  back: 'Passer à

    Let’s move on to the budget.'
- id: card-08
  front: to sum up
  back: 'Résumer

    To sum up, we need more time.'
- id: card-09
  front: to wrap up
  back: 'Conclure

    Let’s wrap up before noon.'
- id: card-10
  front: up to a point
  back: 'Dans une certaine mesure

    I agree up to a point.'
- id: card-11
  front: a concern
  back: 'Une préoccupation

    My main concern is the cost.'
- id: card-12
  front: a drawback
  back: 'Un inconvénient

    The only drawback is its size.'
- id: card-13
  front: a stakeholder
  back: Une partie prenante
- id: card-14
  front: a shareholder
  back: Un actionnaire
- id: card-15
  front: to reach an agreement
  back: Parvenir à un accord
- id: card-16
  front: to meet someone halfway
  back: 'Couper la poire en deux

    Could you meet us halfway?'
- id: card-17
  front: a trade-off
  back: 'Un arbitrage

    There is a trade-off between speed and cost.'
- id: card-18
  front: a discount
  back: 'Une remise

    We offer a discount on large orders.'
- id: card-19
  front: in bulk
  back: 'En grande quantité

    It is cheaper to buy in bulk.'
- id: card-20
  front: provided that
  back: 'À condition que

    We’ll sign provided that you deliver in May.'
- id: card-21
  front: a deal-breaker
  back: Un point rédhibitoire
- id: card-22
  front: to turn down
  back: 'Refuser

    They turned down our first offer.'
- id: card-23
  front: a supplier
  back: Un fournisseur
- id: card-24
  front: terms of payment
  back: Les conditions de paiement
- id: card-25
  front: a deposit
  back: 'Un acompte

    We require a deposit of 200 euros.'
- id: card-26
  front: revenue
  back: 'Le chiffre d’affaires

    Revenue doubled in two years.'
- id: card-27
  front: profit
  back: 'Le bénéfice

    The shop made a small profit.'
- id: card-28
  front: overheads
  back: Les frais généraux
- id: card-29
  front: to break even
  back: 'Atteindre le seuil de rentabilité

    We should break even next year.'
- id: card-30
  front: market share
  back: La part de marché
- id: card-31
  front: a forecast
  back: 'Une prévision

    Sales beat our forecast.'
- id: card-32
  front: a quarter
  back: 'Un trimestre

    The third quarter was strong.'
- id: card-33
  front: a billion
  back: Un milliard
- id: card-34
  front: a pie chart
  back: Un diagramme circulaire
- id: card-35
  front: a breakdown of costs
  back: Une ventilation des coûts
- id: card-36
  front: to account for
  back: 'Représenter une part

    Exports account for half of our sales.'
- id: card-37
  front: to soar
  back: 'Monter en flèche

    Energy prices soared.'
- id: card-38
  front: to plummet
  back: 'S’effondrer

    Demand plummeted in August.'
- id: card-39
  front: to level off
  back: 'Se stabiliser

    Costs levelled off in spring.'
- id: card-40
  front: to peak
  back: 'Culminer

    Traffic peaks at lunchtime.'
- id: card-41
  front: to recover
  back: 'Se redresser

    The market is starting to recover.'
- id: card-42
  front: slightly
  back: 'Légèrement

    Margins fell slightly.'
- id: card-43
  front: steadily
  back: 'Régulièrement

    Our audience has grown steadily.'
- id: card-44
  front: sharply
  back: 'Fortement

    Orders rose sharply.'
- id: card-45
  front: to rise by 5%
  back: Augmenter de 5 %
- id: card-46
  front: to raise prices
  back: Augmenter les prix
- id: card-47
  front: roughly
  back: 'Environ

    It takes roughly two weeks.'
- id: card-48
  front: year on year
  back: 'Sur un an

    Sales are up 4% year on year.'
- id: card-49
  front: to highlight
  back: 'Mettre en évidence

    I’d like to highlight two figures.'
- id: card-50
  front: eventually
  back: 'Finalement

    They eventually signed the contract.'
