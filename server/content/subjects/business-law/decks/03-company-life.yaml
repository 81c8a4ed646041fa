id: business-law-company-life
title: Gouvernance et difficultés
cards:
- id: card-01
  front: Intérêt social
  back: Intérêt propre de la société
- id: card-02
  front: Représentant légal
  back: Personne qui engage la société envers les tiers
- id: card-03
  front: Représentant d’une SA à conseil d’administration
  back: Le directeur général
- id: card-04
  front: Rôle du conseil de surveillance
  back: Contrôler la gestion du directoire
- id: card-05
  front: 'Clause limitant les pouvoirs : effet sur les tiers'
  back: Elle leur est inopposable
- id: card-06
  front: Dirigeant de fait
  back: Personne qui dirige sans avoir été nommée
- id: card-07
  front: Faute de gestion
  back: Conduite du dirigeant contraire à l’intérêt social
- id: card-08
  front: Faute séparable des fonctions
  back: Faute intentionnelle d’une particulière gravité
- id: card-09
  front: Action ut singuli
  back: Action exercée par un associé pour la société
- id: card-10
  front: Abus de biens sociaux
  back: Usage personnel et de mauvaise foi, contre l’intérêt social
- id: card-11
  front: Révocation ad nutum
  back: Révocation à tout moment, sans motif
- id: card-12
  front: Gérant de SARL révoqué sans juste motif
  back: Il peut obtenir des dommages et intérêts
- id: card-13
  front: Qui fixe les règles de révocation du président de SAS ?
  back: Les statuts
- id: card-14
  front: Décision ordinaire
  back: 'Décision qui ne modifie pas les statuts

    L’approbation des comptes.'
- id: card-15
  front: Décision extraordinaire
  back: Décision qui modifie les statuts
- id: card-16
  front: Quorum
  back: Participation minimale pour délibérer
- id: card-17
  front: Dividende
  back: Part du bénéfice distribuée aux associés
- id: card-18
  front: Boni de liquidation
  back: Surplus partagé après les dettes et les apports
- id: card-19
  front: Abus de majorité
  back: Vote contre l’intérêt social, au seul profit des majoritaires
- id: card-20
  front: Abus de minorité
  back: Blocage égoïste d’une opération essentielle
- id: card-21
  front: Convention réglementée
  back: Contrat contrôlé entre la société et un dirigeant ou associé
- id: card-22
  front: Pacte d’associés
  back: Contrat entre associés, distinct des statuts
- id: card-23
  front: Mission du commissaire aux comptes
  back: Certifier les comptes
- id: card-24
  front: Compte courant d’associé
  back: Prêt d’un associé à sa société
- id: card-25
  front: Cessation des paiements
  back: L’actif disponible ne couvre plus le passif exigible
- id: card-26
  front: Actif disponible
  back: Liquidités et réserves de crédit
- id: card-27
  front: Passif exigible
  back: Dettes échues, sans délai accordé
- id: card-28
  front: Délai pour déclarer la cessation des paiements
  back: Quarante-cinq jours
- id: card-29
  front: Mandat ad hoc
  back: Négociation confidentielle, à la mission librement fixée
- id: card-30
  front: Conciliation
  back: Procédure amiable et brève avec les principaux créanciers
- id: card-31
  front: Sauvegarde
  back: Procédure collective avant la cessation des paiements
- id: card-32
  front: Qui peut demander la sauvegarde ?
  back: Le débiteur seul
- id: card-33
  front: Redressement judiciaire
  back: Procédure de sauvetage après la cessation des paiements
- id: card-34
  front: Liquidation judiciaire
  back: Vente des actifs quand le redressement est impossible
- id: card-35
  front: Période d’observation
  back: Phase de diagnostic où l’activité continue
- id: card-36
  front: Période suspecte
  back: De la cessation des paiements au jugement d’ouverture
- id: card-37
  front: Juge-commissaire
  back: Juge qui veille au déroulement de la procédure
- id: card-38
  front: Mandataire judiciaire
  back: Défenseur de l’intérêt collectif des créanciers
- id: card-39
  front: Administrateur judiciaire
  back: Il surveille, assiste ou remplace le dirigeant
- id: card-40
  front: Dessaisissement
  back: Le débiteur en liquidation perd la gestion de ses biens
- id: card-41
  front: Effet du jugement d’ouverture sur les poursuites
  back: Il les arrête pour les dettes antérieures
- id: card-42
  front: Délai ordinaire de déclaration des créances
  back: Deux mois après la publication au BODACC
- id: card-43
  front: Créancier chirographaire
  back: Créancier sans garantie ni privilège
- id: card-44
  front: AGS
  back: Régime de garantie des salaires
- id: card-45
  front: Réserve de propriété
  back: Le vendeur reste propriétaire jusqu’au paiement
- id: card-46
  front: Cautionnement
  back: Engagement de payer si le débiteur ne paie pas
- id: card-47
  front: Hypothèque
  back: Garantie sur un immeuble, sans dépossession
- id: card-48
  front: Plan de cession
  back: Vente de l’activité à un repreneur
- id: card-49
  front: Responsabilité pour insuffisance d’actif
  back: 'Le dirigeant fautif supporte tout ou partie du manque

    La simple négligence ne suffit pas.'
- id: card-50
  front: Banqueroute
  back: 'Délit lié à un redressement ou à une liquidation

    Le détournement d’actif, par exemple.'
