exam: TOEIC
part: '2'
templates:
  - id: p2-statement-problem
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - The copier is jammed again. | I'll call the technician. | Strawberry jam, please.
          - I can't find my office key. | Did you check your coat? | He's the keynote speaker.
          - We're running low on printer paper. | I ordered some this morning. | I go running every day.
          - It's freezing in this room. | I'll turn up the heat. | Admission is free.
          - My computer won't start. | Is it plugged in? | The race starts at ten.
          - This invoice has the wrong address. | Let me print a new one. | What a pretty dress!
          - I've missed the last bus. | I can drive you home. | It lasted an hour.
          - The sink in the kitchen is leaking. | Maintenance is on the way. | I'll have the chicken.
      unrelated: { values: ['Yes, I enjoyed it a lot.', 'A round-trip ticket, please.', "She's from New Zealand.", 'Twelve dollars an hour.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Quand on signale un **problème**, on attend un pas vers la solution, comme « {{exchange.reply}} » Le piège « {{exchange.trap}} » joue sur un mot ou un son entendu.
  - id: p2-statement-news
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - I've just been promoted to team leader. | Congratulations, you deserve it. | The promotional code has expired.
          - Our sales doubled last quarter. | That's wonderful news. | A double room, please.
          - Mr. Weber is retiring in May. | He'll be hard to replace. | The tires are new.
          - We won the Halston contract. | We should celebrate. | I wear contact lenses.
          - The company is opening a branch in Seoul. | Who's going to run it? | A branch fell off the tree.
          - The picnic has been called off. | Oh, what a shame. | I picked the blue one.
          - I'm starting a new job next week. | Really? Where? | My knees feel weak.
          - They're raising the parking fees. | Then I'll start taking the bus. | I was raised in Ohio.
      unrelated: { values: ['No, thanks, I just ate.', "It's in the bottom drawer.", 'Medium, with no onions.', 'Yes, you can borrow mine.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: On t’annonce une **nouvelle**, et « {{exchange.reply}} » la commente. « {{exchange.trap}} » en reprend un mot ou un son sur un tout autre sujet.
  - id: p2-statement-opinion
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - That was an excellent presentation. | Yes, I learned a lot. | I bought her a present.
          - This restaurant seems expensive. | The lunch menu is reasonable. | Send in your expense report.
          - The new logo looks great. | I preferred the old one. | I'll look for it later.
          - Traffic was terrible this morning. | It took me an hour, too. | She's a graphic artist.
          - I think we need a bigger office. | It is getting crowded. | The officer was helpful.
          - These instructions are confusing. | The diagram might help. | He's a ski instructor.
          - The interns are doing a fine job. | We should hire one of them. | I had to pay a fine.
          - This chair is really comfortable. | I wish I had one like it. | Who's chairing the committee?
      unrelated: { values: ['Platform nine, I believe.', "No, it's not my umbrella.", 'By next Wednesday, please.', 'Two stamps, please.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: Une **opinion** appelle un accord ou une nuance, comme « {{exchange.reply}} » Le piège « {{exchange.trap}} » ne partage avec elle qu’un mot ou un son.
        difficulty: 3
  - id: p2-indirect-not-known
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - Who's replacing Ms. Laurent? | It hasn't been announced. | It's a lovely place.
          - When will the results be published? | Julia might know. | At the public library.
          - Where's next year's conference? | They're still choosing a city. | It's next to the stapler.
          - How much will the repairs cost? | We're waiting for the estimate. | A house on the coast.
          - Why was the meeting postponed? | I was wondering that myself. | At the post office.
          - Which design did the client pick? | She's deciding tomorrow. | I'll pick you up at six.
          - What's the password for this laptop? | I've never used that one. | I passed my driving test.
          - How many guests are coming? | Let me check the list. | It's a nice guest room.
      unrelated: { values: ['Yes, I certainly did.', 'No, thanks, I have one.', "Yes, it's very comfortable.", "No, he doesn't drive."] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: La réponse « {{exchange.reply}} » est une façon de dire **« je ne sais pas »**. « {{exchange.trap}} » imite un mot de la question, et une question ouverte exclut « yes » et « no ».
        difficulty: 3
  - id: p2-indirect-false-assumption
    variantCount: 8
    parameters:
      exchange:
        columns: [question, reply, trap]
        rows:
          - How was the concert last night? | I had to work late. | It's my last one.
          - Where did you park your car? | I came by subway. | The park closes at dusk.
          - When is the budget meeting? | It was canceled. | We're over budget.
          - Who's your new assistant? | We're still interviewing. | Thanks for your assistance.
          - What did you order for dessert? | I was too full. | A trip to the desert.
          - Why did you change the schedule? | That was Victor, not me. | Here's your change.
          - How much did your new phone cost? | The company provided it. | I'll phone you later.
          - Which train are you taking to Brussels? | I've decided to fly. | The training was useful.
      unrelated: { values: ['Yes, please come in.', "No, it isn't heavy.", 'Yes, they usually do.', 'No, we never have.'] }
    questions:
      - stem: '{{exchange.question}}'
        correct: '{{exchange.reply}}'
        distractors: ['{{exchange.trap}}']
        distractorsFrom: unrelated
        explanation: La question repose sur une **supposition fausse**, que rectifie « {{exchange.reply}} » Le piège « {{exchange.trap}} » en répète un mot ou un son sans y répondre.
        difficulty: 3
