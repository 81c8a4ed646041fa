id: corporate-finance-diagnosis
title: Diagnostic financier
cards:
- id: card-01
  front: Bilan fonctionnel
  back: Bilan classé par cycles, en valeurs brutes
- id: card-02
  front: Emplois stables
  back: Les immobilisations brutes
- id: card-03
  front: Ressources stables
  back: Capitaux propres, amortissements, provisions, emprunts
- id: card-04
  front: FRNG
  back: Ressources stables − emplois stables
- id: card-05
  front: BFR
  back: Stocks + créances − dettes circulantes
- id: card-06
  front: Trésorerie nette
  back: FRNG − BFR
- id: card-07
  front: 'FRNG de 90, BFR de 120 : trésorerie'
  back: −30
- id: card-08
  front: 'Stocks 40, créances 60, fournisseurs 30 : BFR'
  back: '70'
- id: card-09
  front: Que signifie un BFR négatif ?
  back: 'L’exploitation fournit des ressources

    C’est courant dans la grande distribution.'
- id: card-10
  front: Effet d’un emprunt long sur le FRNG
  back: Il l’augmente
- id: card-11
  front: Effet d’un investissement sur le FRNG
  back: Il le diminue
- id: card-12
  front: Effet d’un dividende versé sur le FRNG
  back: Il le diminue
- id: card-13
  front: 'Les clients paient plus tard : effet sur le BFR'
  back: Il augmente
- id: card-14
  front: 'Les fournisseurs sont payés plus tard : effet sur le BFR'
  back: Il diminue
- id: card-15
  front: Place du découvert au bilan fonctionnel
  back: En trésorerie passive
- id: card-16
  front: Délai clients
  back: Créances / CA TTC × 360
- id: card-17
  front: Délai fournisseurs
  back: Dettes fournisseurs / achats TTC × 360
- id: card-18
  front: Durée de stockage des marchandises
  back: Stock moyen / coût d’achat des ventes × 360
- id: card-19
  front: 'Créances 50, CA TTC 600 : délai clients'
  back: 30 jours
- id: card-20
  front: Affacturage
  back: Cession de créances clients à un factor
- id: card-21
  front: Escompte bancaire
  back: Avance de la banque sur un effet de commerce
- id: card-22
  front: Facilité de caisse
  back: Découvert autorisé pour quelques jours
- id: card-23
  front: Liquidité
  back: Capacité à payer ses échéances proches
- id: card-24
  front: Solvabilité
  back: Capacité à couvrir toutes ses dettes par ses actifs
- id: card-25
  front: Ratio de liquidité générale
  back: Actif circulant / dettes à court terme
- id: card-26
  front: Marge commerciale
  back: Ventes de marchandises − leur coût d’achat
- id: card-27
  front: Valeur ajoutée
  back: Marge commerciale + production − consommations externes
- id: card-28
  front: EBE
  back: Valeur ajoutée + subventions − taxes − personnel
- id: card-29
  front: Pourquoi comparer les EBE ?
  back: Ils ignorent amortissements et financement
- id: card-30
  front: CAF dans un cas simple
  back: Résultat net + dotations
- id: card-31
  front: Autofinancement
  back: CAF − dividendes
- id: card-32
  front: Charge calculée
  back: 'Charge sans décaissement

    Une dotation aux amortissements.'
- id: card-33
  front: Marge nette
  back: Résultat net / chiffre d’affaires
- id: card-34
  front: Actif économique
  back: Immobilisations + BFR
- id: card-35
  front: Dette nette
  back: Dettes financières − trésorerie
- id: card-36
  front: Rentabilité économique
  back: Résultat d’exploitation après impôt / actif économique
- id: card-37
  front: Rentabilité financière
  back: Résultat net / capitaux propres
- id: card-38
  front: 'Résultat net 30, capitaux propres 200 : Rf'
  back: 15 %
- id: card-39
  front: Rotation de l’actif économique
  back: Chiffre d’affaires / actif économique
- id: card-40
  front: 'Marge de 4 %, rotation de 3 : Re'
  back: 12 %
- id: card-41
  front: Formule de l’effet de levier
  back: Rf = Re + (Re − i) × D / CP
- id: card-42
  front: Condition d’un levier favorable
  back: Re dépasse le coût de la dette
- id: card-43
  front: Effet de massue
  back: La dette réduit la rentabilité financière
- id: card-44
  front: 'Re 10 %, i 4 %, D/CP = 1 : Rf'
  back: 16 %
- id: card-45
  front: Gearing
  back: Dette nette / capitaux propres
- id: card-46
  front: Couverture des intérêts
  back: Résultat d’exploitation / intérêts
- id: card-47
  front: Capacité de remboursement
  back: Dettes financières / CAF
- id: card-48
  front: Effet de ciseaux
  back: Les charges progressent plus vite que les produits
- id: card-49
  front: Seuil de rentabilité
  back: Charges fixes / taux de marge sur coût variable
- id: card-50
  front: 'Charges fixes 80, taux de marge sur coût variable 40 % : seuil de rentabilité'
  back: 200 de chiffre d’affaires
