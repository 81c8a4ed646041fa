id: english-grammar-tenses
title: Les temps
cards:
- id: card-01
  front: She ___ in Lyon. (work, habitude)
  back: 'works

    Le présent simple prend un -s à la troisième personne.'
- id: card-02
  front: He ___ law every evening. (study, présent)
  back: 'studies

    Après une consonne, le y devient -ies.'
- id: card-03
  front: ___ your brother speak German? (do, présent)
  back: Does
- id: card-04
  front: Look! It ___. (snow)
  back: 'is snowing

    L’action est en cours.'
- id: card-05
  front: I ___ the answer now. (know)
  back: 'know

    Un verbe d’état reste à la forme simple.'
- id: card-06
  front: Water ___ at 100 °C. (boil)
  back: 'boils

    C’est une vérité générale.'
- id: card-07
  front: We ___ lunch right now. (have)
  back: 'are having

    Ici, have décrit une activité.'
- id: card-08
  front: This bag ___ to me now. (belong)
  back: belongs
- id: card-09
  front: 'Place often : He is late.'
  back: 'He is often late.

    L’adverbe suit be.'
- id: card-10
  front: 'Place never : She drives.'
  back: 'She never drives.

    L’adverbe précède le verbe ordinaire.'
- id: card-11
  front: What do you do?
  back: Quel est ton métier ?
- id: card-12
  front: Futur d’une décision prise à l’instant
  back: 'will

    I’ll answer the phone.'
- id: card-13
  front: Futur d’une intention déjà formée
  back: 'be going to

    I’m going to learn Italian.'
- id: card-14
  front: Futur d’un rendez-vous organisé
  back: 'be + -ing

    I’m seeing the dentist on Monday.'
- id: card-15
  front: Futur d’un horaire officiel
  back: 'Le présent simple

    The flight leaves at noon.'
- id: card-16
  front: I’ll call you when I ___. (arrive)
  back: 'arrive

    Pas de will dans une subordonnée de temps.'
- id: card-17
  front: By next June, she ___. (graduate, action achevée)
  back: will have graduated
- id: card-18
  front: 'Traduis : Je suis sur le point de partir.'
  back: I am about to leave.
- id: card-19
  front: We ___ him yesterday. (see)
  back: 'saw

    Une date passée impose le prétérit.'
- id: card-20
  front: Did you ___ the email? (send)
  back: 'send

    Après did, emploie la base verbale.'
- id: card-21
  front: I ___ when the phone rang. (sleep)
  back: 'was sleeping

    L’action était en cours.'
- id: card-22
  front: 'Traduis : Avant, je fumais.'
  back: I used to smoke.
- id: card-23
  front: Formation du present perfect
  back: have ou has + participe passé
- id: card-24
  front: I have lived here ___ 2020.
  back: 'since

    C’est un point de départ.'
- id: card-25
  front: I have lived here ___ six months.
  back: 'for

    C’est une durée.'
- id: card-26
  front: 'Traduis : il y a deux ans'
  back: two years ago
- id: card-27
  front: 'Traduis : Je viens de finir.'
  back: I have just finished.
- id: card-28
  front: Have you ___ been to Canada? (déjà, dans ta vie)
  back: ever
- id: card-29
  front: She hasn’t replied ___. (pas encore)
  back: yet
- id: card-30
  front: 'Traduis : Je la connais depuis dix ans.'
  back: I have known her for ten years.
- id: card-31
  front: 'Traduis : Il pleut depuis ce matin.'
  back: It has been raining since this morning.
- id: card-32
  front: When ___ you buy it? (do, achat passé)
  back: 'did

    La question porte sur une date passée.'
- id: card-33
  front: So far, we ___ ten replies. (receive)
  back: have received
- id: card-34
  front: She has gone to Rome.
  back: Elle est partie à Rome et n’est pas rentrée
- id: card-35
  front: She has been to Rome.
  back: Elle est déjà allée à Rome
- id: card-36
  front: This is the first time I ___ sushi. (eat)
  back: have eaten
- id: card-37
  front: The train ___ already left when we arrived.
  back: 'had

    Le past perfect marque l’antériorité.'
- id: card-38
  front: 'Traduis : J’attendais depuis une heure.'
  back: I had been waiting for an hour.
- id: card-39
  front: 'go : prétérit et participe'
  back: went, gone
- id: card-40
  front: 'take : prétérit et participe'
  back: took, taken
- id: card-41
  front: 'write : prétérit et participe'
  back: wrote, written
- id: card-42
  front: 'buy : prétérit et participe'
  back: bought, bought
- id: card-43
  front: 'bring : prétérit et participe'
  back: brought, brought
- id: card-44
  front: 'choose : prétérit et participe'
  back: chose, chosen
- id: card-45
  front: 'begin : prétérit et participe'
  back: began, begun
- id: card-46
  front: 'fall : prétérit et participe'
  back: fell, fallen
- id: card-47
  front: 'feel : prétérit et participe'
  back: felt, felt
- id: card-48
  front: 'teach : prétérit et participe'
  back: taught, taught
- id: card-49
  front: 'rise : prétérit et participe'
  back: rose, risen
- id: card-50
  front: 'lead : prétérit et participe'
  back: led, led
