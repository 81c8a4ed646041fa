exam: TOEIC
part: '2'
templates:
  - id: p2-request-accepted
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Could you help me move this table? | Sure, where to? | The movie was very long.
          - Can you send me the updated schedule? | I'll do it right away. | It arrived on schedule.
          - Would you take notes at the meeting? | I'd be happy to. | I didn't notice it.
          - Could you check these figures for me? | Of course, leave them here. | The check was for fifty dollars.
          - Can you give me a ride to the station? | No problem, hop in. | It's my favorite radio station.
          - Would you sign for this package, please? | Certainly. Do you have a pen? | I packed last night.
          - Could you turn down the music? | Sorry, I didn't realize it was loud. | They live downtown.
          - Can you cover my shift on Saturday? | Yes, I'm free that day. | The cover is torn.
      unrelated: { values: ['He used to be a pilot.', 'It was founded in Geneva.', 'They were half price.', 'Mostly cloudy yesterday.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: C’est une **demande de service**, et « {{exchange.reply}} » y accède. « {{exchange.trap}} » reprend un mot ou un son sans accepter ni refuser.
        difficulty: 1
  - id: p2-request-declined
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Could you proofread this letter? | I'm about to see a client. | It's completely waterproof.
          - Can you stay late this evening? | I have theater tickets. | We enjoyed our stay.
          - Would you pick up Mr. Sato at the airport? | My car's being repaired. | It's a lovely picture.
          - Could you translate this contract? | My German isn't good enough. | The transfer went through.
          - Can you lend me your charger? | I left it at home. | There's no extra charge.
          - Could you fix the scanner? | You'd better ask a technician. | A fixed interest rate.
          - Would you lead tomorrow's training? | I'll be out of town. | The train was crowded.
          - Can you open the supply cabinet? | Only Rita has the key. | What a nice surprise!
      unrelated: { values: ['Yes, they were delicious.', 'It has three bedrooms.', 'The score was two to one.', 'No, she never did.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: La réponse « {{exchange.reply}} » est un **refus poli**, qui se passe de « no ». « {{exchange.trap}} » imite un mot de la demande sans y réagir.
        difficulty: 3
  - id: p2-would-you-mind
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Would you mind closing the window? | Not at all. It is chilly. | The clothing department.
          - Do you mind if I sit here? | No, please do. | I visited the city.
          - Would you mind waiting a few minutes? | That's fine, I'm in no hurry. | The weight is on the box.
          - Do you mind if I borrow your stapler? | Help yourself. | It reminded me of home.
          - Would you mind switching seats with me? | I'd rather stay by the aisle. | The light switch is broken.
          - Do you mind if we start without Leo? | Let's give him five more minutes. | It's a start-up company.
          - Would you mind filling out this survey? | Will it take long? | The tank was filled yesterday.
          - Do you mind if I record our conversation? | No, that's fine with me. | Sales hit a record high.
      unrelated: { values: ['It was on the ninth floor.', 'She bought it in Milan.', 'Roughly two hundred guests.', 'They won the contract.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Avec **mind**, on demande « est-ce que ça te dérange ? », et « {{exchange.reply}} » y réagit. « {{exchange.trap}} » ne fait que rappeler un mot ou un son.
  - id: p2-permission
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - May I see your boarding pass? | Here you are. | The board meets today.
          - Can I try on these shoes? | Of course. What size? | I tried calling twice.
          - Could I leave a little early today? | As long as your work is done. | The leaves need raking.
          - May I speak to Ms. Olsen? | I'll put you through. | It was a fine speech.
          - Is it all right to take photographs here? | Yes, but without a flash. | Take the first right.
          - Can I bring a guest to the banquet? | Everyone's allowed one. | I guessed correctly.
          - Could I use your phone for a moment? | Sure, dial nine first. | I bought it used.
          - May I return this without a receipt? | Only for store credit. | She returned from Peru.
      unrelated: { values: ['He grew up on a farm.', 'It snowed last night.', 'They finished in third place.', 'Since early September.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: On demande une **permission**, que « {{exchange.reply}} » accorde, avec ou sans condition. « {{exchange.trap}} » reprend un mot ou un son dans un autre contexte.
  - id: p2-offer-help
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Would you like me to call a taxi? | Thanks, but I'll walk. | The tax is included.
          - Can I help you with those bags? | That's very kind of you. | The help desk has moved.
          - Shall I make copies of the agenda? | Yes, ten should do. | It's made of plastic.
          - Do you need a hand with the display? | I'm almost done, thanks. | I handed in my notice.
          - Would you like me to wrap this for you? | Please, it's a present. | The map is out of date.
          - Should I book a hotel for you? | I'm staying with friends. | I've read that book.
          - Can I get you something to drink? | Some water would be nice. | I get there by bus.
          - Do you want me to show you how it works? | That would be a big help. | The show was sold out.
      unrelated: { values: ['He retired in June.', 'It was a close game.', 'They both speak Italian.', 'Because the road was icy.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Une **offre** s’accepte ou se décline, comme dans « {{exchange.reply}} » Le piège « {{exchange.trap}} » en reprend un mot ou un son sans y répondre.
  - id: p2-invitation
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Would you like to join us for lunch? | I've already eaten, thanks. | The launch was a success.
          - Do you want to see a play on Friday? | I'd love to. Which one? | He plays very well.
          - Are you interested in joining our book club? | When does it meet? | The interest rate is low.
          - Would you like to come to the gallery opening? | I wouldn't miss it. | The jar is hard to open.
          - How would you like to speak at our conference? | I'd be honored. | The speaker is unplugged.
          - Do you feel like going for a walk? | Let me get my coat. | It feels like cotton.
          - Would you care to tour the new lab? | Yes, if there's time. | Handle it with care.
          - Can you come to Nina's farewell party? | I'll be away that week. | The fare has gone up.
      unrelated: { values: ['It was printed in color.', 'No, he sold it.', 'About eight dollars a kilo.', 'She fixed it herself.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: C’est une **invitation**, et « {{exchange.reply}} » est une réaction naturelle. « {{exchange.trap}} » détourne un mot ou un son de la question.
  - id: p2-suggestion
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Why don't we take a short break? | Good idea, I need some air. | Because the brakes are new.
          - How about moving the meeting to Thursday? | That works for me. | I'm not thirsty.
          - Why don't you ask for an extension? | I suppose it's worth a try. | An extensive menu.
          - Let's share a taxi to the hotel. | Sure, it'll be cheaper. | The share price fell.
          - What about advertising on the radio? | Can we afford that? | It's about a young doctor.
          - Why not order the parts online? | I'll check the prices now. | It's my favorite part.
          - Maybe we should paint the waiting room. | It could use a fresh look. | The painting is by Ferro.
          - Shall we go over the contract once more? | Yes, just to be safe. | The bridge goes over the river.
      unrelated: { values: ['She lives in Lyon.', 'It was my first job.', 'No, he wore a gray one.', "I'm fine, and you?"] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: C’est une **suggestion**, sur laquelle « {{exchange.reply}} » prend position. « {{exchange.trap}} » ne fait qu’en imiter un mot ou un son.
