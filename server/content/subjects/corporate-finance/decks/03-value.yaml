id: corporate-finance-value
title: Coût du capital et évaluation
cards:
- id: card-01
  front: Coût du capital
  back: Rentabilité minimale exigée par les financeurs
- id: card-02
  front: Risque spécifique
  back: Risque propre à une entreprise, diversifiable
- id: card-03
  front: Risque systématique
  back: Risque de marché, non diversifiable
- id: card-04
  front: Bêta
  back: Sensibilité d’un titre aux mouvements du marché
- id: card-05
  front: Bêta du marché
  back: '1'
- id: card-06
  front: Valeur défensive
  back: Action dont le bêta est inférieur à 1
- id: card-07
  front: Effet de la dette sur le bêta des actions
  back: Elle l’augmente
- id: card-08
  front: Formule du MEDAF
  back: Taux sans risque + β × prime de marché
- id: card-09
  front: Prime de marché
  back: Rentabilité attendue du marché − taux sans risque
- id: card-10
  front: 'Sans risque 2 %, β 1,5, prime 6 % : taux exigé'
  back: 11 %
- id: card-11
  front: Coût de la dette après impôt
  back: kD × (1 − T)
- id: card-12
  front: 'Dette à 8 %, impôt de 25 % : coût net'
  back: 6 %
- id: card-13
  front: CMPC
  back: Moyenne pondérée des coûts des fonds propres et de la dette
- id: card-14
  front: Quelles valeurs pondèrent le CMPC ?
  back: Les valeurs de marché
- id: card-15
  front: 'Moitié d’actions à 10 %, moitié de dette à 4 % net : CMPC'
  back: 7 %
- id: card-16
  front: Pourquoi les actionnaires exigent-ils plus ?
  back: Ils sont payés après les créanciers
- id: card-17
  front: Condition de la création de valeur
  back: Rentabilité économique supérieure au CMPC
- id: card-18
  front: Modigliani et Miller, sans impôt
  back: La valeur ne dépend pas du financement
- id: card-19
  front: Théorie du compromis
  back: Arbitrer entre économie d’impôt et coûts de faillite
- id: card-20
  front: Financement hiérarchique
  back: Autofinancement, puis dette, puis actions
- id: card-21
  front: Action
  back: Titre de propriété d’une part du capital
- id: card-22
  front: Obligation
  back: Titre de créance négociable
- id: card-23
  front: Coupon
  back: Intérêt versé par une obligation
- id: card-24
  front: 'Les taux montent : prix d’une obligation à taux fixe'
  back: Il baisse
- id: card-25
  front: Spread de crédit
  back: Supplément de taux lié au risque de défaut
- id: card-26
  front: Covenant
  back: 'Engagement imposé par un contrat de prêt

    Respecter un ratio d’endettement maximal.'
- id: card-27
  front: Dilution
  back: Baisse de la part d’un actionnaire après une émission
- id: card-28
  front: Valeur d’entreprise
  back: Valeur des capitaux propres + dette nette
- id: card-29
  front: 'Valeur d’entreprise 900, dette nette 250 : valeur des actions'
  back: '650'
- id: card-30
  front: Capitalisation boursière
  back: Cours × nombre d’actions
- id: card-31
  front: Méthode DCF
  back: Actualiser les flux disponibles au CMPC
- id: card-32
  front: Flux de trésorerie disponible
  back: EBE − impôt − hausse du BFR − investissements
- id: card-33
  front: Valeur terminale
  back: Valeur des flux au-delà des prévisions
- id: card-34
  front: 'Flux perpétuel de 60 dans un an, taux 8 %, croissance 2 % : valeur actuelle'
  back: '1 000

    60 / 0,06'
- id: card-35
  front: Limite de la croissance perpétuelle
  back: La croissance de long terme de l’économie
- id: card-36
  front: Modèle de Gordon-Shapiro
  back: Cours = prochain dividende / (k − g)
- id: card-37
  front: Bénéfice par action
  back: Résultat net / nombre d’actions
- id: card-38
  front: PER
  back: Cours / bénéfice par action
- id: card-39
  front: 'Cours de 45 €, bénéfice par action de 3 € : PER'
  back: '15'
- id: card-40
  front: Que donne un multiple d’EBE ?
  back: Une valeur d’entreprise
- id: card-41
  front: Rendement d’une action
  back: Dividende / cours
- id: card-42
  front: Taux de distribution
  back: Dividendes / résultat net
- id: card-43
  front: Société comparable
  back: Société proche par le secteur, la croissance et le risque
- id: card-44
  front: Actif net réévalué
  back: Actifs en valeur actuelle − dettes
- id: card-45
  front: Goodwill
  back: Prix payé − valeur des actifs nets identifiables
- id: card-46
  front: Prime de contrôle
  back: Supplément payé pour diriger la société
- id: card-47
  front: Synergie
  back: Gain né du rapprochement de deux entreprises
- id: card-48
  front: Décote d’illiquidité
  back: Réduction de valeur de titres difficiles à vendre
- id: card-49
  front: LBO
  back: Rachat d’une société financé largement par dette
- id: card-50
  front: Due diligence
  back: Audit d’une cible avant son acquisition
