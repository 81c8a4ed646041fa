exam: TOEIC
part: '2'
templates:
  - id: p2-yes-no-completed
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Have you finished the sales report? | I'm on the last page. | The reporter was friendly.
          - Has the mail come yet? | Yes, it's on your desk. | Come in and sit down.
          - Have you met our new director? | We were introduced yesterday. | The directions were clear.
          - Did you lock the back door? | Yes, and I set the alarm. | Good luck to you, too.
          - Have the invitations been printed? | They'll be ready tomorrow. | Thanks for inviting me.
          - Did you book a table for tonight? | Yes, for seven thirty. | The book has twelve chapters.
          - Has the client signed the lease? | No, she's still reviewing it. | A large neon sign.
          - Have you tried the new café? | Not yet. Is it good? | I knew him at school.
      unrelated: { values: ['About five kilometers.', 'The larger one, please.', "It's made of solid oak.", 'Turn right at the lights.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: On demande si une action **est faite**, et « {{exchange.reply}} » dit où elle en est. « {{exchange.trap}} » reprend un mot ou un son sans répondre.
  - id: p2-yes-no-plans
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Are you going to the trade show? | Yes, for the first two days. | He showed me the photos.
          - Will Ms. Chen be at the meeting? | No, she's on vacation. | The meat was overcooked.
          - Is the store opening on Sunday? | Only in the morning. | Her son is a lawyer.
          - Are we hiring any interns this summer? | Two, if the budget allows. | It's a short summary.
          - Will you need a rental car? | No, I'll take taxis. | A birthday card.
          - Are you working late tonight? | Just until seven. | The latest model.
          - Is Marco going to lead the project? | He hasn't decided yet. | This path leads to the lake.
          - Will the training be recorded? | Yes, you can watch it later. | She broke the world record.
      unrelated: { values: ['It weighed ten pounds.', 'It was a black leather one.', 'I found it under the desk.', 'The red one was cheaper.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: La question porte sur un **projet**, et « {{exchange.reply}} » dit ce qui est prévu. « {{exchange.trap}} » ressemble à la question par un mot, pas par le sens.
  - id: p2-yes-no-availability
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Do you have this jacket in a larger size? | Let me look in the back. | It was a large audience.
          - Is there a pharmacy near here? | There's one on Oak Street. | I can't hear the music.
          - Are there any seats left for tonight? | Only in the balcony. | I'm left-handed.
          - Does this hotel have a pool? | Yes, on the roof. | Pull the handle gently.
          - Do you offer a student discount? | With a valid card, we do. | I counted them twice.
          - Is there any milk in the refrigerator? | I just used the last of it. | It's a silk scarf.
          - Do you carry printer ink? | Yes, in aisle six. | I can carry it myself.
          - Is this table free? | Sorry, my friend's sitting there. | Shipping is always free.
      unrelated: { values: ['He arrived last night.', 'She speaks three languages.', 'They got married in June.', 'Because she was promoted.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: On demande si quelque chose est **disponible**, et « {{exchange.reply}} » réagit à cette demande. « {{exchange.trap}} » joue sur un mot ou un son proche.
  - id: p2-embedded-question
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Do you know where the mail room is? | It's in the basement. | Yes, there's plenty of room.
          - Can you tell me when the bank opens? | At half past eight. | I opened a savings account.
          - Do you know who's catering the party? | A restaurant called Fiore. | It's partly cloudy.
          - Could you tell me how much this lamp is? | It's on sale for thirty dollars. | Thank you very much.
          - Do you know why the train has stopped? | There's a signal problem. | Yes, I've been trained.
          - Do you remember which gate we leave from? | I think it's number twelve. | I've been a member for years.
          - Can you tell me how to get to the library? | Go straight for two blocks. | I got two of them.
          - Do you know if the manager is in today? | She'll be here after lunch. | I managed to lift it.
      unrelated: { values: ["I'd prefer the fish.", 'Congratulations to you both.', "It's a bit too tight on me.", 'No sugar for me, thanks.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: La vraie question est **au milieu de la phrase**, après la formule de politesse, et « {{exchange.reply}} » y répond. « {{exchange.trap}} » ne fait qu’en reprendre un mot.
  - id: p2-negative-confirmation
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Isn't the deadline this Friday? | No, it's been extended. | Please stand in line.
          - Didn't you use to work in Boston? | Yes, for three years. | My boss is very kind.
          - Haven't we already paid this bill? | That was last month's. | Bill is my cousin.
          - Wasn't the carpet cleaned yesterday? | They had to reschedule. | My car is in the garage.
          - Aren't you coming to the reception? | I'll be there shortly. | I kept the receipt.
          - Doesn't this bus go to the stadium? | No, you want the number six. | I stayed at home.
          - Hasn't the software been updated? | Only on some computers. | Write the date at the top.
          - Weren't there more chairs in here? | Some were taken next door. | We can share the cost.
      unrelated: { values: ['With lemon, please.', 'Nice to meet you, too.', 'About two meters wide.', "You're very welcome."] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Traite la **question négative** comme une question ordinaire. « {{exchange.reply}} » confirme ou rectifie le fait, alors que « {{exchange.trap}} » joue sur un mot ou un son.
  - id: p2-negative-advice
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Shouldn't we leave for the airport now? | We still have plenty of time. | I live near the port.
          - Don't you want to take an umbrella? | The rain has already stopped. | It was taken by a photographer.
          - Wouldn't it be cheaper to go by train? | Not at this time of year. | She's a personal trainer.
          - Shouldn't you save that file first? | Thanks for reminding me. | I flew first class.
          - Don't we need a permit for this? | I applied for one last week. | It's a permanent job.
          - Shouldn't we order more envelopes? | There's a full box in the closet. | We developed it ourselves.
          - Wouldn't the sign look better by the door? | You're right, let's move it. | I feel better, thanks.
          - Don't you think we should hire a designer? | If we can afford one. | The shelf is higher.
      unrelated: { values: ['She was born in Madrid.', "It's spelled just as it sounds.", 'The concert was wonderful.', 'In nineteen ninety-eight.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Cette question négative est un **conseil déguisé**, auquel réagit « {{exchange.reply}} » Le piège « {{exchange.trap}} » en imite un mot sans l’accepter ni le refuser.
        difficulty: 3
  - id: p2-tag-after-affirmative
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - The workshop starts at nine, doesn't it? | Nine thirty, actually. | I shop there often.
          - You've been to our factory before, haven't you? | No, this is my first visit. | That's an interesting fact.
          - This printer is new, isn't it? | Yes, it came on Monday. | I watched the news.
          - Ms. Garcia approved the budget, didn't she? | With a few small changes. | My tennis has improved.
          - We can park on the street, can't we? | Only after six. | The park is beautiful.
          - You'll send me the slides, won't you? | As soon as I'm at my desk. | It's a sliding door.
          - The price includes tax, doesn't it? | No, that's extra. | She won first prize.
          - That was a useful meeting, wasn't it? | Yes, we got a lot done. | I use it every day.
      unrelated: { values: ['To the train station, please.', 'Either color is fine.', 'Because he moved abroad.', 'A table for two, please.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Le **tag** final (« n’est-ce pas ? ») demande une confirmation, et « {{exchange.reply}} » confirme ou corrige. « {{exchange.trap}} » reprend un mot ou un son, hors sujet.
  - id: p2-tag-after-negative
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - You haven't seen my badge, have you? | It's by the coffee machine. | The scenery was lovely.
          - The store isn't closed yet, is it? | No, not for another hour. | We're very close friends.
          - We don't have to wear a suit, do we? | No, it's a casual event. | The juice is too sweet.
          - You didn't delete that file, did you? | Don't worry, I saved it. | It's about a mile.
          - This seat isn't taken, is it? | No, go right ahead. | I've taken that course.
          - The flight hasn't been canceled, has it? | It's only delayed. | He's on the city council.
          - You're not using this computer, are you? | I'll be done in a minute. | My commute is short.
          - There's no meat in this dish, is there? | Just vegetables and rice. | Let's meet at noon.
      unrelated: { values: ['Twice a year, usually.', 'She studied economics.', 'I ordered the green ones.', 'From my grandfather.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Une phrase négative suivie d’un **tag** sert à vérifier un fait, ce que permet « {{exchange.reply}} » Le piège « {{exchange.trap}} » n’a de commun avec elle qu’un mot ou un son.
  - id: p2-choice-one-option
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Would you like a window or an aisle seat? | By the window, please. | Yes, I washed the windows.
          - Should we meet on Monday or Tuesday? | The earlier day is better. | It was nice meeting you.
          - Are you paying by cash or by card? | I'll use my credit card. | A birthday card for Sam.
          - Do you want to eat inside or on the terrace? | Let's get some fresh air. | The inside pocket is torn.
          - Shall I print the report or e-mail it? | I'd like a paper copy. | She reports to Mr. Hill.
          - Will you drive or take the train? | I'm going by rail. | The hard drive is full.
          - Is the interview in person or online? | It's a video call. | He's a friendly person.
          - Do you prefer the morning or the evening shift? | I like starting early. | Good morning to you, too.
      unrelated: { values: ['Yes, he did.', 'It was built last year.', 'About sixty employees.', "No, they haven't."] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Une question en **or** appelle un choix, souvent reformulé, comme « {{exchange.reply}} » Le piège « {{exchange.trap}} » répète un mot sans choisir.
  - id: p2-choice-neither-or-either
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Would you like tea or coffee? | Just water, thanks. | The copy is blurry.
          - Should I call you or send a text? | Whichever is easier. | It's a history textbook.
          - Do you want the blue folders or the gray ones? | We'll need both. | I folded the towels.
          - Is Anna or Ben leading the tour? | Actually, I am. | It leads to the exit.
          - Shall we take the stairs or the elevator? | It's up to you. | I took some notes.
          - Are we launching in May or in June? | It's been put off until fall. | Yes, you may.
          - Do you want to rent or buy? | I haven't made up my mind. | It was written by my boss.
          - Should we repair the van or replace it? | Let's get an estimate first. | A pair of gloves.
      unrelated: { values: ['Yes, she was.', 'It rained all weekend.', "No, I didn't see him.", 'Nearly six feet tall.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: On peut répondre à une **alternative** sans retenir une seule des deux options, comme dans « {{exchange.reply}} » Le piège « {{exchange.trap}} » n’est qu’un écho sonore.
        difficulty: 3
