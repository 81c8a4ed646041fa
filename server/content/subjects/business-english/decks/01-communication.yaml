id: business-english-communication
title: E-mails et appels
cards:
- id: card-01
  front: an attachment
  back: 'Une pièce jointe

    The attachment won’t open.'
- id: card-02
  front: the subject line
  back: 'L’objet d’un e-mail

    Put the order number in the subject line.'
- id: card-03
  front: the recipient
  back: 'Le destinataire

    Check the recipient before sending.'
- id: card-04
  front: to forward
  back: 'Transférer

    I’ll forward her message to you.'
- id: card-05
  front: to copy someone in
  back: 'Mettre quelqu’un en copie

    Please copy me in on your reply.'
- id: card-06
  front: a draft
  back: 'Un brouillon

    Here is a first draft.'
- id: card-07
  front: to enquire about
  back: 'Se renseigner sur

    I am writing to enquire about your rates.'
- id: card-08
  front: further to
  back: 'À la suite de

    Further to our call, here is the contract.'
- id: card-09
  front: regarding
  back: 'Au sujet de

    I have a question regarding your order.'
- id: card-10
  front: on behalf of
  back: 'Au nom de

    I am writing on behalf of Ms Reed.'
- id: card-11
  front: to follow up on
  back: 'Faire le suivi de

    I am following up on my request.'
- id: card-12
  front: a reminder
  back: 'Un rappel

    We sent a reminder on Monday.'
- id: card-13
  front: to acknowledge receipt
  back: 'Accuser réception

    Please acknowledge receipt of this letter.'
- id: card-14
  front: to look forward to
  back: 'Avoir hâte de

    I look forward to meeting you.'
- id: card-15
  front: kind regards
  back: Cordialement
- id: card-16
  front: at your earliest convenience
  back: Dès que cela vous sera possible
- id: card-17
  front: to apologise for
  back: 'S’excuser de

    We apologise for the mistake.'
- id: card-18
  front: a delay
  back: 'Un retard

    The storm caused a two-day delay.'
- id: card-19
  front: a deadline
  back: 'Une date limite

    The deadline is 30 June.'
- id: card-20
  front: by Friday
  back: 'Vendredi au plus tard

    Can you finish it by Friday?'
- id: card-21
  front: to keep someone posted
  back: 'Tenir quelqu’un au courant

    Keep me posted on your progress.'
- id: card-22
  front: to get back to someone
  back: 'Recontacter quelqu’un

    I’ll get back to you tomorrow.'
- id: card-23
  front: out of office
  back: Absent du bureau
- id: card-24
  front: a complaint
  back: 'Une réclamation

    We handle every complaint within a day.'
- id: card-25
  front: a refund
  back: 'Un remboursement

    The customer asked for a refund.'
- id: card-26
  front: an invoice
  back: 'Une facture

    This invoice is due next week.'
- id: card-27
  front: a quote
  back: 'Un devis

    Could you send us a quote?'
- id: card-28
  front: to place an order
  back: 'Passer une commande

    We placed an order for ten desks.'
- id: card-29
  front: overdue
  back: 'En retard, échu

    Your payment is overdue.'
- id: card-30
  front: out of stock
  back: 'En rupture de stock

    The blue model is out of stock.'
- id: card-31
  front: to hold on
  back: 'Patienter

    Hold on while I check.'
- id: card-32
  front: to hang up
  back: 'Raccrocher

    He hung up before I could answer.'
- id: card-33
  front: to put someone through
  back: 'Passer un correspondant

    I’ll put you through to sales.'
- id: card-34
  front: to call back
  back: 'Rappeler

    Could you call back after lunch?'
- id: card-35
  front: to be cut off
  back: 'Être coupé

    We were cut off in the tunnel.'
- id: card-36
  front: an extension
  back: 'Un numéro de poste

    You can reach me on extension 24.'
- id: card-37
  front: voicemail
  back: 'La messagerie vocale

    My call went to voicemail.'
- id: card-38
  front: to spell
  back: 'Épeler

    How do you spell your name?'
- id: card-39
  front: I didn’t catch that
  back: Je n’ai pas saisi
- id: card-40
  front: You’re breaking up
  back: Le son est haché
- id: card-41
  front: You’re on mute
  back: Ton micro est coupé
- id: card-42
  front: an appointment
  back: 'Un rendez-vous

    I have an appointment at four.'
- id: card-43
  front: to postpone
  back: 'Reporter

    The visit was postponed until May.'
- id: card-44
  front: to bring forward
  back: 'Avancer une date

    Can we bring the call forward to Monday?'
- id: card-45
  front: to call off
  back: 'Annuler

    They called off the launch.'
- id: card-46
  front: to reschedule
  back: 'Reprogrammer

    Something came up, so let’s reschedule.'
- id: card-47
  front: to be tied up
  back: 'Être pris, occupé

    I’m tied up all morning.'
- id: card-48
  front: a time slot
  back: 'Un créneau

    Choose a time slot that suits you.'
- id: card-49
  front: I can’t make it
  back: Je ne peux pas venir
- id: card-50
  front: at short notice
  back: 'Dans un délai très court

    Thanks for coming at short notice.'
