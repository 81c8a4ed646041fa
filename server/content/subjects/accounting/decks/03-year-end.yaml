id: accounting-year-end
title: Travaux de clôture
cards:
- id: card-01
  front: Amortissement
  back: Répartition du coût d’un bien sur son utilisation
- id: card-02
  front: Coût d’acquisition
  back: Prix net + frais de mise en service
- id: card-03
  front: Base amortissable
  back: Valeur brute − valeur résiduelle
- id: card-04
  front: Valeur résiduelle
  back: Prix de revente attendu, net des frais de sortie
- id: card-05
  front: Taux linéaire sur 8 ans
  back: 12,5 %
- id: card-06
  front: Départ de l’amortissement linéaire
  back: La mise en service
- id: card-07
  front: '15 000 € sur 5 ans : annuité linéaire'
  back: 3 000 €
- id: card-08
  front: 'Annuité de 4 000 €, mise en service le 1er octobre : dotation au 31 décembre'
  back: '1 000 €

    4 000 × 3/12'
- id: card-09
  front: VNC
  back: Valeur brute − amortissements − dépréciations
- id: card-10
  front: '10 000 € amortis en linéaire sur 5 ans : VNC après 3 ans'
  back: 4 000 €
- id: card-11
  front: Écriture d’une dotation aux amortissements
  back: Débit 6811, crédit 28
- id: card-12
  front: Un terrain s’amortit-il ?
  back: Non, sauf exception comme une carrière
- id: card-13
  front: Une dotation est-elle décaissée ?
  back: Non, c’est une charge calculée
- id: card-14
  front: Amortissement par unités d’œuvre
  back: 'Répartition selon l’usage réel

    Les kilomètres d’un camion.'
- id: card-15
  front: Amortissement dérogatoire
  back: Excédent de l’amortissement fiscal sur l’économique
- id: card-16
  front: Plus-value de cession
  back: Excédent du prix de vente sur la VNC
- id: card-17
  front: 'Bien vendu 7 000 €, VNC de 8 200 € : résultat de cession'
  back: 'Moins-value de 1 200 €

    Le prix va en 757 et la VNC en 657.'
- id: card-18
  front: 'Entretien courant : charge ou immobilisation ?'
  back: Une charge
- id: card-19
  front: Inventaire physique
  back: Comptage des biens réellement présents
- id: card-20
  front: Variation du stock de marchandises
  back: Stock initial − stock final
- id: card-21
  front: Production stockée
  back: Stock final − stock initial de produits
- id: card-22
  front: 'Achats 50, stock initial 8, stock final 12 : coût des ventes'
  back: '46'
- id: card-23
  front: Écriture du stock final de marchandises
  back: Débit 37, crédit 6037
- id: card-24
  front: Méthode PEPS
  back: Premier entré, premier sorti
- id: card-25
  front: '10 unités à 4 € et 30 à 8 € : coût moyen pondéré'
  back: '7 €

    280 / 40'
- id: card-26
  front: Charge à payer
  back: Charge de l’exercice, pas encore facturée
- id: card-27
  front: Produit à recevoir
  back: Produit acquis, pas encore facturé
- id: card-28
  front: Charge constatée d’avance
  back: Charge enregistrée qui concerne un exercice futur
- id: card-29
  front: Produit constaté d’avance
  back: Produit enregistré qui concerne un exercice futur
- id: card-30
  front: Compte 408
  back: Fournisseurs, factures non parvenues
- id: card-31
  front: Compte 418
  back: Clients, produits non encore facturés
- id: card-32
  front: Compte 486
  back: Charges constatées d’avance
- id: card-33
  front: Compte 487
  back: Produits constatés d’avance
- id: card-34
  front: Place des charges constatées d’avance
  back: À l’actif
- id: card-35
  front: 'Loyer total de 900 € pour décembre à février : part d’avance au 31 décembre'
  back: 600 €
- id: card-36
  front: Dépréciation
  back: Constat de la perte de valeur d’un actif
- id: card-37
  front: Provision
  back: Passif au montant ou à l’échéance incertains
- id: card-38
  front: Conditions d’une provision
  back: Obligation, sortie probable et estimation fiable
- id: card-39
  front: Compte 416
  back: Clients douteux ou litigieux
- id: card-40
  front: Compte 491
  back: Dépréciations des comptes de clients
- id: card-41
  front: Base de dépréciation d’une créance
  back: Son montant hors taxes
- id: card-42
  front: 'Créance de 2 000 € HT, perte probable de 30 % : dépréciation'
  back: 600 €
- id: card-43
  front: Provision de 5 000 € à ramener à 3 500 €
  back: Reprise de 1 500 €
- id: card-44
  front: Effet d’une reprise sur le résultat
  back: Elle l’augmente
- id: card-45
  front: Créance irrécouvrable
  back: Créance définitivement perdue
- id: card-46
  front: Une plus-value latente s’enregistre-t-elle ?
  back: Non, par prudence
- id: card-47
  front: Compte 120
  back: Résultat de l’exercice, bénéfice
- id: card-48
  front: Compte 129
  back: Résultat de l’exercice, perte
- id: card-49
  front: Réserves
  back: Bénéfices conservés durablement dans la société
- id: card-50
  front: Report à nouveau
  back: Résultat antérieur en attente d’affectation
