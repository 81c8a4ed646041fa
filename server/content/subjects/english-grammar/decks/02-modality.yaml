id: english-grammar-modality
title: Modaux et conditionnels
cards:
- id: card-01
  front: Forme du verbe après un modal
  back: 'La base verbale, sans to

    She can swim.'
- id: card-02
  front: 'Corrige : He cans drive.'
  back: 'He can drive.

    Un modal ne prend pas de -s.'
- id: card-03
  front: 'Corrige : Do you can help?'
  back: Can you help?
- id: card-04
  front: Futur de can
  back: 'will be able to

    You will be able to vote.'
- id: card-05
  front: Passé de must, pour une obligation
  back: 'had to

    I had to leave early.'
- id: card-06
  front: be allowed to
  back: 'Avoir le droit de

    We are allowed to use a calculator.'
- id: card-07
  front: You mustn’t park here.
  back: Il est interdit de se garer ici
- id: card-08
  front: You don’t have to come.
  back: Tu n’es pas obligé de venir
- id: card-09
  front: You needn’t worry.
  back: Tu n’as pas besoin de t’inquiéter
- id: card-10
  front: 'Traduis : Tu devrais te reposer.'
  back: You should rest.
- id: card-11
  front: You had better leave.
  back: Tu ferais mieux de partir
- id: card-12
  front: I would rather stay.
  back: Je préférerais rester
- id: card-13
  front: ought to
  back: 'Un conseil, comme should

    You ought to see a doctor.'
- id: card-14
  front: May I come in?
  back: Puis-je entrer ?
- id: card-15
  front: Shall we start?
  back: Et si nous commencions ?
- id: card-16
  front: We managed to finish.
  back: Nous avons réussi à finir
- id: card-17
  front: You are supposed to wait.
  back: Tu es censé attendre
- id: card-18
  front: He must be tired.
  back: Il est sûrement fatigué
- id: card-19
  front: It can’t be true.
  back: Ce n’est sûrement pas vrai
- id: card-20
  front: She might come.
  back: Elle viendra peut-être
- id: card-21
  front: 'Traduis : Il a sûrement oublié.'
  back: He must have forgotten.
- id: card-22
  front: 'Traduis : Tu aurais dû appeler.'
  back: You should have called.
- id: card-23
  front: 'Traduis : Nous aurions pu gagner.'
  back: We could have won.
- id: card-24
  front: She can’t have seen us.
  back: Il est impossible qu’elle nous ait vus
- id: card-25
  front: You needn’t have paid.
  back: Tu as payé, mais c’était inutile
- id: card-26
  front: Conditionnel de type zéro
  back: 'if + présent, puis présent

    If you heat ice, it melts.'
- id: card-27
  front: Conditionnel du premier type
  back: if + présent, puis will
- id: card-28
  front: Conditionnel du deuxième type
  back: if + prétérit, puis would
- id: card-29
  front: Conditionnel du troisième type
  back: if + past perfect, puis would have
- id: card-30
  front: If it ___, we will cancel. (rain)
  back: rains
- id: card-31
  front: If I ___ rich, I would travel. (be)
  back: 'were

    Was se rencontre dans la langue courante.'
- id: card-32
  front: If she had asked, I ___ her yesterday. (help)
  back: would have helped
- id: card-33
  front: If we ___ earlier, we would have caught it. (leave)
  back: had left
- id: card-34
  front: 'Corrige : If I would know, I would tell you.'
  back: If I knew, I would tell you.
- id: card-35
  front: 'Traduis : À ta place, j’accepterais.'
  back: If I were you, I would accept.
- id: card-36
  front: unless
  back: 'À moins que

    I’ll walk unless it rains.'
- id: card-37
  front: as long as
  back: 'Du moment que

    You can stay as long as you are quiet.'
- id: card-38
  front: in case
  back: 'Au cas où

    Take a coat in case it gets cold.'
- id: card-39
  front: Had I known…
  back: 'Si j’avais su…

    L’inversion remplace if.'
- id: card-40
  front: Should you need help…
  back: Si jamais vous avez besoin d’aide…
- id: card-41
  front: I wish I ___ a car now. (have)
  back: 'had

    Le prétérit exprime un présent imaginaire.'
- id: card-42
  front: I wish I ___ harder last year. (work)
  back: 'had worked

    Le regret porte sur le passé.'
- id: card-43
  front: It’s time we ___. (leave)
  back: left
- id: card-44
  front: 'Rapporte : « I am tired. » She said…'
  back: She said she was tired.
- id: card-45
  front: 'Rapporte : « I will call. » He said…'
  back: He said he would call.
- id: card-46
  front: 'Rapporte : « Where do you live? » He asked me…'
  back: He asked me where I lived.
- id: card-47
  front: 'Rapporte : « Are you ready? » She asked me…'
  back: She asked me if I was ready.
- id: card-48
  front: 'Rapporte : « Don’t move. » He told me…'
  back: He told me not to move.
- id: card-49
  front: She ___ me the truth. (said ou told)
  back: 'told

    Tell est suivi directement de la personne.'
- id: card-50
  front: Tomorrow, au discours rapporté
  back: the next day
