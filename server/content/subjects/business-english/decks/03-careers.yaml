id: business-english-careers
title: Candidature et entretien
cards:
- id: card-01
  front: to apply for a job
  back: Postuler à un emploi
- id: card-02
  front: an applicant
  back: 'Un candidat

    We interviewed six applicants.'
- id: card-03
  front: a vacancy
  back: 'Un poste à pourvoir

    We have a vacancy in accounting.'
- id: card-04
  front: a cover letter
  back: Une lettre de motivation
- id: card-05
  front: a résumé
  back: Un CV, en anglais américain
- id: card-06
  front: an internship
  back: 'Un stage

    I did a six-month internship in Dublin.'
- id: card-07
  front: an apprenticeship
  back: Un apprentissage
- id: card-08
  front: a degree
  back: 'Un diplôme universitaire

    She has a degree in law.'
- id: card-09
  front: to graduate
  back: 'Obtenir son diplôme

    I will graduate in June.'
- id: card-10
  front: an undergraduate
  back: Un étudiant de premier cycle
- id: card-11
  front: a gap year
  back: Une année de césure
- id: card-12
  front: a scholarship
  back: Une bourse d’études
- id: card-13
  front: training
  back: 'La formation

    All new staff receive training.'
- id: card-14
  front: a skill
  back: 'Une compétence

    Listening is a key skill in sales.'
- id: card-15
  front: soft skills
  back: Les compétences relationnelles
- id: card-16
  front: background
  back: 'Le parcours

    Tell me about your background.'
- id: card-17
  front: an achievement
  back: 'Une réussite

    What is your greatest achievement?'
- id: card-18
  front: a strength
  back: Un point fort
- id: card-19
  front: a weakness
  back: Un point faible
- id: card-20
  front: a requirement
  back: 'Un critère exigé

    A driving licence is a requirement.'
- id: card-21
  front: to be fluent in
  back: 'Parler couramment

    He is fluent in Spanish.'
- id: card-22
  front: reliable
  back: 'Fiable

    We need someone reliable.'
- id: card-23
  front: thorough
  back: 'Minutieux

    Her research is always thorough.'
- id: card-24
  front: resourceful
  back: Débrouillard
- id: card-25
  front: sensible
  back: 'Sensé

    That was a sensible decision.'
- id: card-26
  front: to be in charge of
  back: 'Être responsable de

    I was in charge of the budget.'
- id: card-27
  front: to report to
  back: 'Être sous la responsabilité de

    You will report to the sales director.'
- id: card-28
  front: to carry out
  back: 'Mener, réaliser

    I carried out a customer survey.'
- id: card-29
  front: to implement
  back: 'Mettre en œuvre

    We implemented a new process.'
- id: card-30
  front: to overcome
  back: 'Surmonter

    How did you overcome that difficulty?'
- id: card-31
  front: to meet a target
  back: Atteindre un objectif
- id: card-32
  front: to shortlist
  back: 'Présélectionner

    You have been shortlisted for the role.'
- id: card-33
  front: to hire
  back: 'Embaucher

    We plan to hire two engineers.'
- id: card-34
  front: to resign
  back: 'Démissionner

    She resigned to start her own business.'
- id: card-35
  front: to lay off
  back: Licencier pour motif économique
- id: card-36
  front: a notice period
  back: 'Un préavis

    My notice period is one month.'
- id: card-37
  front: a probation period
  back: Une période d’essai
- id: card-38
  front: a permanent contract
  back: Un contrat à durée indéterminée
- id: card-39
  front: a fixed-term contract
  back: Un contrat à durée déterminée
- id: card-40
  front: part-time
  back: 'À temps partiel

    I work part-time in a bookshop.'
- id: card-41
  front: to work remotely
  back: Travailler à distance
- id: card-42
  front: overtime
  back: Les heures supplémentaires
- id: card-43
  front: gross salary
  back: Le salaire brut
- id: card-44
  front: a pay rise
  back: Une augmentation de salaire
- id: card-45
  front: employee benefits
  back: Les avantages sociaux
- id: card-46
  front: paid leave
  back: Les congés payés
- id: card-47
  front: a payslip
  back: Un bulletin de paie
- id: card-48
  front: the head office
  back: 'Le siège social

    Our head office is in Nantes.'
- id: card-49
  front: currently
  back: 'Actuellement

    I am currently looking for an internship.'
- id: card-50
  front: actually
  back: 'En fait

    Actually, I have already used that tool.'
