id: english-grammar-structure
title: Noms et structures
cards:
- id: card-01
  front: 'Traduis : un conseil'
  back: 'a piece of advice

    Advice est indénombrable.'
- id: card-02
  front: 'Corrige : I need informations.'
  back: I need information.
- id: card-03
  front: The news ___ good. (is ou are)
  back: is
- id: card-04
  front: People ___ waiting. (is ou are)
  back: are
- id: card-05
  front: 'Traduis : Mes bagages sont lourds.'
  back: My luggage is heavy.
- id: card-06
  front: Pluriel de child
  back: children
- id: card-07
  front: Pluriel de criterion
  back: criteria
- id: card-08
  front: ___ hour (a ou an)
  back: 'an hour

    Le h ne se prononce pas.'
- id: card-09
  front: ___ university (a ou an)
  back: 'a university

    Le mot commence par un son de consonne.'
- id: card-10
  front: 'Traduis : Elle est ingénieure.'
  back: She is an engineer.
- id: card-11
  front: 'Traduis : La vie est courte.'
  back: 'Life is short.

    Une généralité se passe de the.'
- id: card-12
  front: How ___ money do you need?
  back: much
- id: card-13
  front: How ___ people came?
  back: many
- id: card-14
  front: a few friends
  back: Quelques amis
- id: card-15
  front: few friends
  back: Peu d’amis
- id: card-16
  front: We have ___ time than before. (moins)
  back: less
- id: card-17
  front: We made ___ mistakes this time. (moins)
  back: fewer
- id: card-18
  front: I don’t have ___ questions. (some ou any)
  back: any
- id: card-19
  front: Every student ___ a badge. (have, présent)
  back: has
- id: card-20
  front: 'Traduis : la plupart des gens'
  back: most people
- id: card-21
  front: 'Traduis : une pause de dix minutes'
  back: a ten-minute break
- id: card-22
  front: 'Traduis : la voiture de mes parents'
  back: my parents’ car
- id: card-23
  front: Comparatif de easy
  back: easier
- id: card-24
  front: Comparatif et superlatif de good
  back: better, the best
- id: card-25
  front: Comparatif et superlatif de bad
  back: worse, the worst
- id: card-26
  front: 'Traduis : aussi rapide que'
  back: as fast as
- id: card-27
  front: 'Traduis : assez grand pour entrer'
  back: 'tall enough to get in

    Enough suit l’adjectif.'
- id: card-28
  front: Formation du passif
  back: be + participe passé
- id: card-29
  front: 'Au passif : They built it in 1990.'
  back: It was built in 1990.
- id: card-30
  front: 'Au passif : They are repairing it.'
  back: It is being repaired.
- id: card-31
  front: 'Au passif : They have sold it.'
  back: It has been sold.
- id: card-32
  front: I was given a book.
  back: On m’a donné un livre
- id: card-33
  front: I had my hair cut.
  back: Je me suis fait couper les cheveux
- id: card-34
  front: 'Traduis : Je suis né en mai.'
  back: I was born in May.
- id: card-35
  front: My tutor, ___ lives in York, is Irish.
  back: 'who

    That est exclu après la virgule.'
- id: card-36
  front: The man ___ car was stolen called us.
  back: whose
- id: card-37
  front: He was late, ___ annoyed me. (pronom relatif)
  back: 'which

    Le pronom reprend toute la proposition.'
- id: card-38
  front: ___ I need is a holiday. (ce dont)
  back: What
- id: card-39
  front: I enjoy ___. (read)
  back: reading
- id: card-40
  front: We decided ___. (stay)
  back: to stay
- id: card-41
  front: She left without ___. (pay)
  back: 'paying

    Une préposition est suivie de -ing.'
- id: card-42
  front: He suggested ___ a taxi. (take)
  back: taking
- id: card-43
  front: They made me ___. (wait)
  back: 'wait

    Make est suivi de la base verbale.'
- id: card-44
  front: 'Traduis : Je veux que tu viennes.'
  back: I want you to come.
- id: card-45
  front: I stopped smoking.
  back: J’ai arrêté de fumer
- id: card-46
  front: Remember ___ the door when you leave. (lock)
  back: to lock
- id: card-47
  front: I am used to ___ early. (get up)
  back: 'getting up

    Be used to signifie avoir l’habitude de.'
- id: card-48
  front: ___ the rain, we went out. (despite ou although)
  back: 'Despite

    Despite introduit un nom.'
- id: card-49
  front: It depends ___ the price.
  back: 'on'
- id: card-50
  front: You’re coming, ___? (question tag)
  back: aren’t you
