id: business-law-businesses
title: Commerçants et sociétés
cards:
- id: card-01
  front: Commerçant
  back: Celui qui fait des actes de commerce sa profession habituelle
- id: card-02
  front: Principal acte de commerce par nature
  back: L’achat pour revendre
- id: card-03
  front: Acte de commerce par la forme
  back: 'Acte commercial quel que soit son auteur

    La lettre de change.'
- id: card-04
  front: Acte de commerce par accessoire
  back: Acte civil fait pour les besoins d’un commerce
- id: card-05
  front: Acte mixte
  back: Acte commercial pour une seule des parties
- id: card-06
  front: Preuve contre un commerçant
  back: Par tout moyen
- id: card-07
  front: Solidarité en matière commerciale
  back: Elle est présumée
- id: card-08
  front: RCS
  back: Registre du commerce et des sociétés
- id: card-09
  front: Extrait Kbis
  back: Document qui atteste l’immatriculation d’une société
- id: card-10
  front: Commerçant de fait
  back: Commerçant non immatriculé
- id: card-11
  front: Une profession libérale est-elle commerciale ?
  back: Non, elle est civile
- id: card-12
  front: Juge consulaire
  back: Juge élu du tribunal de commerce
- id: card-13
  front: Clause compromissoire
  back: Clause qui soumet les litiges futurs à l’arbitrage
- id: card-14
  front: Fonds de commerce
  back: Ensemble de biens mobiliers attirant une clientèle
- id: card-15
  front: Élément essentiel du fonds
  back: La clientèle
- id: card-16
  front: Les murs font-ils partie du fonds ?
  back: Non
- id: card-17
  front: Enseigne
  back: Signe qui identifie un établissement
- id: card-18
  front: Location-gérance
  back: Location du fonds à un exploitant, à ses risques
- id: card-19
  front: Nantissement du fonds
  back: Mise en garantie du fonds, sans dépossession
- id: card-20
  front: Durée minimale du bail commercial
  back: Neuf ans
- id: card-21
  front: Indemnité d’éviction
  back: Somme due pour refus de renouveler le bail
- id: card-22
  front: Dénigrement
  back: Discrédit public jeté sur un concurrent ou ses produits
- id: card-23
  front: Parasitisme
  back: Profiter sans frais des efforts d’autrui
- id: card-24
  front: Entrepreneur individuel
  back: Personne physique qui exerce en son nom propre
- id: card-25
  front: La micro-entreprise est-elle une société ?
  back: Non, c’est un régime simplifié
- id: card-26
  front: Article 1832 du Code civil
  back: La définition de la société
- id: card-27
  front: Affectio societatis
  back: Volonté de collaborer à une entreprise commune
- id: card-28
  front: Apport en numéraire
  back: Apport d’une somme d’argent
- id: card-29
  front: Apport en nature
  back: Apport d’un bien
- id: card-30
  front: Apport en industrie
  back: Apport d’un travail ou d’un savoir-faire
- id: card-31
  front: Capital social
  back: Total des apports en numéraire et en nature
- id: card-32
  front: Commissaire aux apports
  back: Professionnel qui évalue les apports en nature
- id: card-33
  front: Clause léonine
  back: Clause qui réserve tout le profit ou exonère de toute perte
- id: card-34
  front: Statuts
  back: Acte écrit qui fonde et organise la société
- id: card-35
  front: Objet social
  back: Activité définie par les statuts
- id: card-36
  front: Siège social
  back: Domicile de la société
- id: card-37
  front: Naissance de la personnalité morale
  back: À l’immatriculation au RCS
- id: card-38
  front: Reprise des actes d’une société en formation
  back: La société immatriculée assume les actes passés pour elle
- id: card-39
  front: SARL
  back: Société à responsabilité limitée
- id: card-40
  front: EURL
  back: SARL à associé unique
- id: card-41
  front: SAS
  back: Société par actions simplifiée
- id: card-42
  front: SASU
  back: SAS à associé unique
- id: card-43
  front: Dirigeant obligatoire d’une SAS
  back: Le président
- id: card-44
  front: Dirigeant d’une SARL
  back: Un ou plusieurs gérants, personnes physiques
- id: card-45
  front: Titres d’une SARL
  back: Des parts sociales
- id: card-46
  front: Les actions d’une SAS peuvent-elles être cotées en Bourse ?
  back: Non
- id: card-47
  front: Les deux organisations de la SA
  back: Conseil d’administration, ou directoire et conseil de surveillance
- id: card-48
  front: Responsabilité des associés de SNC
  back: Indéfinie et solidaire
- id: card-49
  front: Agrément
  back: Accord requis pour l’entrée d’un nouvel associé
- id: card-50
  front: Action de préférence
  back: Action dotée de droits particuliers
