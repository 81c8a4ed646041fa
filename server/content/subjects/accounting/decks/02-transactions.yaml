id: accounting-transactions
title: TVA et facturation
cards:
- id: card-01
  front: Qui supporte la TVA ?
  back: Le consommateur final
- id: card-02
  front: TVA collectée
  back: Taxe facturée aux clients, due à l’État
- id: card-03
  front: TVA déductible
  back: Taxe sur les achats, récupérable
- id: card-04
  front: TVA à décaisser
  back: Collectée − déductible − crédit antérieur
- id: card-05
  front: Crédit de TVA
  back: Excédent de la TVA déductible sur la collectée
- id: card-06
  front: '250 € HT, TVA de 20 % : prix TTC'
  back: 300 €
- id: card-07
  front: '960 € TTC, TVA de 20 % : prix HT'
  back: '800 €

    960 / 1,20'
- id: card-08
  front: TVA de 20 % contenue dans 180 € TTC
  back: 30 €
- id: card-09
  front: 'TVA collectée 3 000, déductible 1 800 : TVA à décaisser'
  back: 1 200
- id: card-10
  front: Compte 44571
  back: TVA collectée
- id: card-11
  front: Compte 44566
  back: TVA déductible sur autres biens et services
- id: card-12
  front: Compte 44562
  back: TVA déductible sur immobilisations
- id: card-13
  front: Compte 44551
  back: TVA à décaisser
- id: card-14
  front: Compte 44567
  back: Crédit de TVA à reporter
- id: card-15
  front: Exigibilité de la TVA sur les biens
  back: 'En principe à la livraison

    Un acompte la rend exigible dès son encaissement.'
- id: card-16
  front: Exigibilité de la TVA sur les services
  back: À l’encaissement, sauf option pour les débits
- id: card-17
  front: Autoliquidation
  back: L’acheteur déclare lui-même la TVA due
- id: card-18
  front: TVA sur une exportation
  back: 'Aucune : l’opération est exonérée'
- id: card-19
  front: Sort d’une TVA non récupérable
  back: Elle s’ajoute au coût de l’achat
- id: card-20
  front: 'Une créance client : HT ou TTC ?'
  back: TTC
- id: card-21
  front: 'Une vente en classe 7 : HT ou TTC ?'
  back: HT
- id: card-22
  front: Compte 401
  back: Fournisseurs
- id: card-23
  front: Compte 404
  back: Fournisseurs d’immobilisations
- id: card-24
  front: Compte 411
  back: Clients
- id: card-25
  front: Compte 601
  back: Achats stockés de matières premières
- id: card-26
  front: Compte 607
  back: Achats de marchandises
- id: card-27
  front: Compte 701
  back: Ventes de produits finis
- id: card-28
  front: Compte 706
  back: Prestations de services
- id: card-29
  front: Compte 707
  back: Ventes de marchandises
- id: card-30
  front: Marchandise
  back: Bien acheté pour être revendu en l’état
- id: card-31
  front: Rabais
  back: Réduction pour un défaut ou un retard
- id: card-32
  front: Remise
  back: Réduction liée à la quantité ou au client
- id: card-33
  front: Ristourne
  back: Réduction sur les achats d’une période
- id: card-34
  front: Escompte de règlement
  back: Réduction pour paiement anticipé
- id: card-35
  front: Net commercial
  back: Prix brut − réductions commerciales
- id: card-36
  front: Net financier
  back: Net commercial − escompte
- id: card-37
  front: '2 000 €, remises de 10 % puis de 5 % : net commercial'
  back: '1 710 €

    2 000 × 0,90 × 0,95'
- id: card-38
  front: 'Remise sur la facture initiale : quel compte ?'
  back: Aucun, on enregistre le net commercial
- id: card-39
  front: Compte 665
  back: Escomptes accordés
- id: card-40
  front: Compte 765
  back: Escomptes obtenus
- id: card-41
  front: Compte 609
  back: Rabais, remises et ristournes obtenus
- id: card-42
  front: Compte 709
  back: Rabais, remises et ristournes accordés
- id: card-43
  front: Facture d’avoir
  back: Document qui réduit la somme due par le client
- id: card-44
  front: Écriture d’un retour de marchandises
  back: L’inverse de l’écriture initiale
- id: card-45
  front: Écriture du règlement d’un client
  back: Débit 512, crédit 411
- id: card-46
  front: Écriture du paiement d’un fournisseur
  back: Débit 401, crédit 512
- id: card-47
  front: Compte 4091
  back: Avances et acomptes versés aux fournisseurs
- id: card-48
  front: Compte 4191
  back: Avances et acomptes reçus des clients
- id: card-49
  front: Franco de port
  back: Le vendeur supporte le transport
- id: card-50
  front: Écriture d’une vente de marchandises à crédit
  back: Débit 411, crédit 707 et 44571
