exam: TOEIC
part: '4'
templates:
  - id: p4-interview-invitation
    variantCount: 20
    intro: telephone message
    parameters:
      job:
        columns: [said, option]
        rows:
          - keep our books and prepare our tax filings | Accountant
          - create our logos, posters and packaging | Graphic designer
          - greet our visitors and answer the phones | Receptionist
          - write the code for our mobile apps | Software developer
          - put our manuals into other languages | Translator
      strength:
        columns: [said, option]
        rows:
          - you spent four years working in Brazil and Japan | Experience abroad
          - your former boss speaks so highly of you | A strong recommendation
          - you finished first in your class at university | Academic results
          - you give your weekends to a local charity | Volunteer activities
          - you once started and ran a company of your own | Business ownership
      step:
        columns: [said, option]
        rows:
          - answer a set of timed questions on a computer | Take a test
          - be shown around the whole building | Tour a facility
          - join the team for lunch in our cafeteria | Share a meal
          - speak to a small panel using a few slides | Give a presentation
          - sit down with the woman who started the firm | Meet the founder
    script: |
      W: Hello, this message is for Jordan Ellis. My name is Nadia Karim, and I'm calling from the personnel department at Veltra Industries. Thank you for responding to our advertisement. As you know, we're looking for someone to {{job.said}}. We received more than eighty applications, but yours stood out because {{strength.said}}. We'd like to invite you to our head office next Wednesday. You'll have a short conversation with me first, and after that you'll {{step.said}}. Please allow about three hours altogether, and let me know by tomorrow whether you can come.
    questions:
      - stem: What position has the listener applied for?
        correct: '{{job.option}}'
        distractorsFrom: job.option
        explanation: Les tâches, **« {{job.said}} »**, décrivent le poste « {{job.option}} », pas « {{distractors[0]}} ».
      - stem: What impressed the speaker about the application?
        correct: '{{strength.option}}'
        distractorsFrom: strength.option
        explanation: La candidature se démarque (« stood out ») car **« {{strength.said}} »**, soit « {{strength.option}} ». Elle n’évoque pas « {{distractors[0]}} ».
      - stem: What will the listener do after talking with the speaker on Wednesday?
        correct: '{{step.option}}'
        distractorsFrom: step.option
        explanation: Après « after that », **« {{step.said}} »** se reformule en « {{step.option}} ». « {{distractors[0]}} » n’est pas au programme.
  - id: p4-colleague-cover-request
    variantCount: 20
    intro: telephone message
    parameters:
      location:
        columns: [said, option]
        rows:
          - I'm at the gate, and my flight still hasn't boarded | At an airport
          - I'm in the waiting room, and my doctor is running behind | At a medical clinic
          - I'm on the platform, and the express has been canceled | At a railway station
          - I'm watching a mechanic replace my brakes | At a garage
          - I'm in my kitchen, waiting for someone to fix a burst pipe | At home
      task:
        columns: [said, option]
        rows:
          - show the new interns around the building | Give a tour
          - write down what's decided at the board meeting | Take some notes
          - question the applicant for the sales job | Conduct an interview
          - sign for the monitors that are being dropped off | Accept a delivery
          - show our buyers how the new scanner works | Demonstrate a product
      thanks:
        columns: [said, option]
        rows:
          - lunch is on me tomorrow | Pay for a meal
          - I'll work your hours this Saturday | Cover a shift
          - you can have my two seats for Friday's concert | Give away some tickets
          - I'll check your quarterly report for mistakes | Proofread a document
          - I'll drive you to the trade show next week | Provide a ride
    script: |
      M: Hi, Priya, it's Tom. I'm sorry to bother you so early, but I need a big favor. Right now {{location.said}}, so there's no way I'll be in the office before noon. The trouble is, at ten o'clock I'm supposed to {{task.said}}, and it's too late to change the time. Could you possibly do it for me? Everything you need is in the blue folder on my desk, and it shouldn't take long. To make it up to you, {{thanks.said}}. Send me a text when you get this, would you? Thanks a lot.
    questions:
      - stem: Where most likely is the speaker?
        correct: '{{location.option}}'
        distractorsFrom: location.option
        explanation: Les indices de **« {{location.said}} »** le situent « {{location.option}} », pas « {{distractors[0]}} ».
      - stem: What does the speaker want the listener to do at ten o'clock?
        correct: '{{task.option}}'
        distractorsFrom: task.option
        explanation: Priya doit le remplacer pour **« {{task.said}} »**, soit « {{task.option}} », et non « {{distractors[0]}} ».
      - stem: What does the speaker promise to do?
        correct: '{{thanks.option}}'
        distractorsFrom: thanks.option
        explanation: Pour se rattraper (« make it up to you »), il dit **« {{thanks.said}} »**, donc « {{thanks.option}} ». Il ne promet pas « {{distractors[0]}} ».
  - id: p4-brochure-feedback
    variantCount: 20
    intro: telephone message
    parameters:
      client:
        columns: [said, option]
        rows:
          - their guest rooms and suites | A hotel chain
          - their savings accounts and mortgages | A bank
          - their degree programs and campus life | A university
          - their workout classes and personal trainers | A fitness center
          - their paintings and sculpture galleries | An art museum
      edit:
        columns: [said, option]
        rows:
          - the words are so tiny that they're hard to read | Enlarging the text
          - it's twelve pages long, and eight would be plenty | Shortening the content
          - there's nothing showing people how to get there | Adding directions
          - the picture on the cover is ten years old | Replacing a photograph
          - all that gray and brown looks rather gloomy | Using brighter colors
      meaning:
        columns: [said, option]
        rows:
          - You asked whether you could have another week to finish | To refuse an extension
          - I hear you're afraid that the client has lost interest in us | To offer reassurance
          - You were wondering why I've booked the boardroom all morning | To explain a reservation
          - Your desk and the studio really need tidying up before we have visitors | To justify a cleanup request
          - Your note says that the client's visit is on Friday, but look again | To correct a mistaken date
    script: |
      W: Hi, Felix, it's Joanna. I've just finished looking at your draft of the brochure for the Ashgrove account. You've done a great job of presenting {{client.said}}, and I think the client will be pleased with the overall style. I have only one criticism: {{edit.said}}. Could you take care of that first? Oh, and there's something else. {{meaning.said}}. Their director is coming on Thursday. Anyway, I'll be out at the printer's for most of the afternoon, but you can reach me on my cell phone if you need anything.
    questions:
      - stem: What kind of organization is the client?
        correct: '{{client.option}}'
        distractorsFrom: client.option
        explanation: La brochure présente **« {{client.said}} »**, ce qui désigne « {{client.option}} » et non « {{distractors[0]}} ».
      - stem: What change does the speaker want?
        correct: '{{edit.option}}'
        distractorsFrom: edit.option
        explanation: Sa seule critique, **« {{edit.said}} »**, appelle « {{edit.option}} ». Elle ne suggère pas « {{distractors[0]}} ».
      - stem: Why does the speaker say, "Their director is coming on Thursday"?
        correct: '{{meaning.option}}'
        distractorsFrom: meaning.option
        explanation: Le sens vient de la phrase précédente, **« {{meaning.said}} »**. L’intention est donc « {{meaning.option}} », pas « {{distractors[0]}} ».
        difficulty: 3
  - id: p4-speaker-room-assignment
    variantCount: 20
    intro: telephone message and room list
    parameters:
      field:
        columns: [said, option]
        rows:
          - doctors, nurses and hospital directors | Health care
          - teachers and school principals | Education
          - farmers and seed producers | Agriculture
          - hotel owners and travel agents | Tourism
          - editors, authors and booksellers | Publishing
      room:
        columns: [said, option]
        rows:
          - forty | Aspen Room
          - sixty | Birch Room
          - eighty | Cedar Room
          - ninety | Maple Room
          - two hundred | Willow Room
      request:
        columns: [said, option]
        rows:
          - a few lines about your life and career | A short biography
          - a recent picture of yourself | A photograph
          - the visuals that you plan to project | Presentation slides
          - proof of what you paid for your flight | A travel receipt
          - a note of any foods you can't eat | Dietary restrictions
    passage: |
      | Room | Seats |
      | --- | --- |
      | Aspen Room | 40 |
      | Birch Room | 60 |
      | Cedar Room | 80 |
      | Maple Room | 90 |
      | Willow Room | 200 |
    script: |
      M2: Hello, Ms. Abara. This is Neil Foster, one of the organizers of next month's Northgate Conference. We're delighted that you've agreed to lead a session. As usual, the audience will be made up mostly of {{field.said}}. Now that registration has closed, we've been matching each session to a space of the right size, and I wanted to let you know that yours will be in the room that seats {{room.said}} people. You'll have access to it half an hour beforehand so you can set up. Lastly, I'm still waiting for {{request.said}}. Could you get that to me by Friday? Many thanks.
    questions:
      - stem: What industry is the conference for?
        correct: '{{field.option}}'
        distractorsFrom: field.option
        explanation: Le public, **« {{field.said}} »**, appartient au secteur « {{field.option}} », pas à « {{distractors[0]}} ».
      - stem: Look at the graphic. Where will the listener's session be held?
        correct: '{{room.option}}'
        distractorsFrom: room.option
        explanation: Cherche **« seats {{room.said}} people »** dans le tableau, c’est {{room.option}}. {{distractors[0]}} a une autre capacité.
      - stem: What is the listener asked to send?
        correct: '{{request.option}}'
        distractorsFrom: request.option
        explanation: Il attend **« {{request.said}} »**, soit « {{request.option}} », et non « {{distractors[0]}} ».
  - id: p4-out-of-office-greeting
    variantCount: 20
    intro: recorded message
    parameters:
      department:
        columns: [said, option]
        rows:
          - salaries, overtime pay and pay slips | Payroll
          - passwords, laptops and network access | Technical support
          - contracts, patents and lawsuits | Legal affairs
          - press releases and media interviews | Public relations
          - heating, lighting and building repairs | Maintenance
      absence:
        columns: [said, option]
        rows:
          - hiking in the mountains with my family | She is on vacation.
          - recovering from an operation on my knee | She is on medical leave.
          - taking classes to earn a management certificate | She is attending a course.
          - helping to set up our new office in Lisbon | She is at another branch.
          - sitting on a jury at the county courthouse | She is serving in a trial.
      urgent:
        columns: [said, option]
        rows:
          - get in touch with Martin Shaw, who's filling in for me | Contact a coworker
          - write to me, as I'll check my inbox each evening | Send an e-mail
          - fill in the request page on the company website | Submit an online form
          - try my cell, which I'll keep switched on | Call a mobile number
          - go in person to the service counter on the second floor | Visit a help desk
    script: |
      W: Hello, you've reached the voice mail of Carmen Ruiz at Oakline Manufacturing. If you're calling about {{department.said}}, you have the right number. However, I'll be away from my desk for the next two weeks because I'm {{absence.said}}. I'll be back on Monday, the twenty-third, and I'll return calls in the order in which they were received. Please leave your name and a brief description of what you need after the tone. If your question really can't wait until then, please {{urgent.said}}. Thank you for your patience, and have a pleasant day.
    questions:
      - stem: What department does the speaker most likely work in?
        correct: '{{department.option}}'
        distractorsFrom: department.option
        explanation: Elle s’occupe de **« {{department.said}} »**, le domaine du service « {{department.option}} », pas de « {{distractors[0]}} ».
      - stem: Why is the speaker unavailable?
        correct: '{{absence.option}}'
        distractorsFrom: absence.option
        explanation: Son motif, **« {{absence.said}} »**, se résume par « {{absence.option}} » Rien n’indique « {{distractors[0]}} »
      - stem: What should listeners do about urgent matters?
        correct: '{{urgent.option}}'
        distractorsFrom: urgent.option
        explanation: L’urgence se dit ici « can’t wait ». Il faut alors **« {{urgent.said}} »**, soit « {{urgent.option}} », et non « {{distractors[0]}} ».
  - id: p4-supplier-sales-call
    variantCount: 20
    intro: telephone message
    parameters:
      meeting:
        columns: [said, option]
        rows:
          - you stopped by my booth at the packaging expo | At a trade show
          - we sat side by side on the plane to Dallas | On a flight
          - we shared a table when your cousin got married | At a wedding
          - we took the same evening class in marketing | In a training course
          - we played against each other for the club's golf trophy | At a sports tournament
      benefit:
        columns: [said, option]
        rows:
          - they're made entirely from old newspapers | They use recycled material.
          - they keep their contents dry in the heaviest rain | They are waterproof.
          - they weigh half as much as ordinary ones | They are lightweight.
          - they can be printed with any design you like | They can be customized.
          - they fold into shape in about two seconds | They are quick to assemble.
      offer:
        columns: [said, option]
        rows:
          - mail you a few so that you can try them | Send some samples
          - show you around the plant where we make them | Give a factory tour
          - work out exactly what a year's supply would cost | Prepare a price quote
          - put you in touch with firms that already use them | Provide references
          - take twenty percent off your first order | Apply a discount
    script: |
      M: Hello, Ms. Brandt. This is Victor Osei from Packwell Supplies. You may remember that {{meeting.said}} last month. You mentioned at the time that your online store was growing fast and that you weren't entirely happy with your shipping boxes. Well, we've just brought out a new range, and what makes these boxes special is that {{benefit.said}}. I really think they'd suit a business like yours. If you're interested, I'd be glad to {{offer.said}}. There's no obligation, of course. My number is on the card I gave you. I hope to hear from you.
    questions:
      - stem: Where did the speaker meet the listener?
        correct: '{{meeting.option}}'
        distractorsFrom: meeting.option
        explanation: Il rappelle **« {{meeting.said}} »**. La rencontre a donc eu lieu « {{meeting.option}} », pas « {{distractors[0]}} ».
      - stem: What does the speaker emphasize about some boxes?
        correct: '{{benefit.option}}'
        distractorsFrom: benefit.option
        explanation: Leur particularité, **« {{benefit.said}} »**, devient « {{benefit.option}} » Il ne dit pas « {{distractors[0]}} »
      - stem: What does the speaker offer to do?
        correct: '{{offer.option}}'
        distractorsFrom: offer.option
        explanation: L’offre suit « I’d be glad to ». **« {{offer.said}} »** équivaut à « {{offer.option}} », et non à « {{distractors[0]}} ».
  - id: p4-site-manager-report
    variantCount: 20
    intro: telephone message
    parameters:
      project:
        columns: [said, option]
        rows:
          - the classrooms and the playground | A school
          - the operating rooms and the patient wards | A hospital
          - the playing field and the spectator stands | A stadium
          - the stage and the orchestra seats | A theater
          - the storefronts and the food court | A shopping mall
      setback:
        columns: [said, option]
        rows:
          - it poured for six days in a row | Poor weather
          - the steel showed up a week after it was promised | A late delivery
          - our crane stopped working and had to be fixed | An equipment failure
          - five of our crew quit to join another firm | A labor shortage
          - the city was slow to give us written authorization | A delayed permit
      approval:
        columns: [said, option]
        rows:
          - keep the site running on Saturdays and Sundays | Working on weekends
          - drop the curved roof in favor of a flat one | Changing a design
          - pay an outside scheduling expert to advise us | Hiring a consultant
          - push the opening ceremony back to June | Postponing an event
          - buy our windows from a different manufacturer | Switching suppliers
    script: |
      M2: Hi, Ms. Lang, it's Pete with your weekly update from the Riverside construction site. We've now finished laying the foundations for {{project.said}}, and the engineer is happy with the quality of the work. That said, we're about ten days behind where we should be, mainly because {{setback.said}}. I've been talking it over with the architect, and we both think the most sensible way to ease the pressure is to {{approval.said}}. Obviously, I can't do that without your go-ahead. Could you give me your answer by the end of the day? Thanks.
    questions:
      - stem: What is being built?
        correct: '{{project.option}}'
        distractorsFrom: project.option
        explanation: Les éléments cités, **« {{project.said}} »**, sont ceux de « {{project.option}} », pas de « {{distractors[0]}} ».
        difficulty: 1
      - stem: What has put the project behind schedule?
        correct: '{{setback.option}}'
        distractorsFrom: setback.option
        explanation: La cause, **« {{setback.said}} »**, se résume par « {{setback.option}} ». Il n’évoque pas « {{distractors[0]}} ».
      - stem: What does the speaker want approval for?
        correct: '{{approval.option}}'
        distractorsFrom: approval.option
        explanation: Il attend le feu vert (« go-ahead ») pour **« {{approval.said}} »**, soit « {{approval.option}} », et non « {{distractors[0]}} ».
  - id: p4-journalist-request
    variantCount: 20
    intro: telephone message
    parameters:
      topic:
        columns: [said, option]
        rows:
          - companies that let their staff do their jobs from home | Remote work
          - firms that are handed down from parents to children | Family businesses
          - companies that run on solar and wind power | Renewable energy
          - small firms that sell their goods overseas | International trade
          - factories where robots do most of the work | Automation
      source:
        columns: [said, option]
        rows:
          - I heard you being interviewed on the morning radio show | From a broadcast
          - someone who used to work for you gave me your name | From a former employee
          - I was in the audience for your talk at the university | From a lecture
          - I read the memoir that you published last year | From a book
          - I came across the articles you post on your blog | From a website
      extra:
        columns: [said, option]
        rows:
          - bring a colleague along to take some pictures | Have photographs taken
          - tape our conversation so that I quote you accurately | Make a recording
          - chat with one or two of the people who buy from you | Speak to customers
          - have a look at last year's sales figures | Review financial data
          - sit quietly at the back while your managers get together | Observe a meeting
    script: |
      W: Hello, Mr. Adeyemi. My name is Claire Sutton, and I write for Enterprise Horizon magazine. I'm putting together a feature for our spring issue on {{topic.said}}, and your company seems like a perfect example. I first learned about you when {{source.said}}. I was wondering whether I could come by for an hour or so next week to ask you some questions. With your permission, I'd also like to {{extra.said}}. My deadline is the end of the month, so I'd be grateful for a quick reply. Thank you.
    questions:
      - stem: What is the speaker writing about?
        correct: '{{topic.option}}'
        distractorsFrom: topic.option
        explanation: Son article porte sur **« {{topic.said}} »**, donc sur « {{topic.option}} » et non sur « {{distractors[0]}} ».
      - stem: How did the speaker find out about the listener?
        correct: '{{source.option}}'
        distractorsFrom: source.option
        explanation: Elle précise **« {{source.said}} »**, soit « {{source.option}} ». Rien n’appuie « {{distractors[0]}} ».
      - stem: What does the speaker ask permission to do?
        correct: '{{extra.option}}'
        distractorsFrom: extra.option
        explanation: Après « With your permission », **« {{extra.said}} »** revient à « {{extra.option}} », pas à « {{distractors[0]}} ».
  - id: p4-expense-claim-query
    variantCount: 20
    intro: telephone message
    parameters:
      expense:
        columns: [said, option]
        rows:
          - the three nights you stayed at the Belmont Inn | Accommodations
          - the taxis you took around Madrid | Transportation
          - the dinners you had with our distributors | Meals
          - the handouts you had copied and bound | Printing
          - the baskets of chocolates you gave our clients | Gifts
      issue:
        columns: [said, option]
        rows:
          - your manager hasn't signed at the bottom | An approval is missing.
          - the total is well above the maximum we allow | A limit was exceeded.
          - the scan is too blurry for me to make out | A document is illegible.
          - you used last year's version of the form | A form is outdated.
          - the figures don't add up to the total you wrote | A calculation is wrong.
      news:
        columns: [said, option]
        rows:
          - you'll be able to file claims from an app on your phone | New software will be introduced.
          - everyone who travels will get a company credit card | Payment cards will be issued.
          - our team will be up on the sixth floor | A department will move.
          - outside examiners will be going through all our accounts | An audit will be conducted.
          - someone else will handle claims, as I'm about to stop working for good | The speaker will retire.
    script: |
      M: Hi, Sandra, this is Luis in accounting. I'm processing the expense reports from your trip to Spain, and most of them are fine. However, I've had to put one on hold. It's the claim for {{expense.said}}. The difficulty is that {{issue.said}}. If we can get that settled by Wednesday, the money will be included in this month's paycheck. Otherwise, you'll have to wait a few more weeks. By the way, in case you haven't heard, starting in January {{news.said}}. Call me back at extension two fourteen.
    questions:
      - stem: What type of expense is the speaker calling about?
        correct: '{{expense.option}}'
        distractorsFrom: expense.option
        explanation: La note bloquée concerne **« {{expense.said}} »**, de la catégorie « {{expense.option}} », pas « {{distractors[0]}} ».
      - stem: Why has a claim been put on hold?
        correct: '{{issue.option}}'
        distractorsFrom: issue.option
        explanation: Il explique **« {{issue.said}} »**, autrement dit « {{issue.option}} » Il ne signale pas « {{distractors[0]}} »
      - stem: What does the speaker say will happen in January?
        correct: '{{news.option}}'
        distractorsFrom: news.option
        explanation: À partir de janvier, **« {{news.said}} »**, soit « {{news.option}} » Rien n’annonce « {{distractors[0]}} »
  - id: p4-shop-owner-to-manager
    variantCount: 20
    intro: telephone message
    parameters:
      shop:
        columns: [said, option]
        rows:
          - roses and tulips | A flower shop
          - croissants and rye loaves | A bakery
          - novels and travel guides | A bookstore
          - sandals and hiking boots | A shoe store
          - hammers and power drills | A hardware store
      cause:
        columns: [said, option]
        rows:
          - that glowing piece about us in the Sunday paper | A favorable review
          - our main rival going out of business | A competitor's closure
          - the crowds in town for the jazz weekend | A local festival
          - our decision to stay open until nine | Longer opening hours
          - the way you rearranged things in the front window | A new display
      meaning:
        columns: [said, option]
        rows:
          - You said you'd like to take this Saturday off | To turn down a request
          - Don't worry about our break room being too small | To offer reassurance
          - You asked why I've placed a help wanted ad | To explain a hiring decision
          - The landlord thinks we have a staff of ten, which isn't right | To correct some information
          - It's amazing how much we've achieved this year | To express pride in a team
    script: |
      W: Hi, Daniel, it's Ruth. I've just been going through last week's figures for the shop, and I could hardly believe them. We sold almost twice as many {{shop.said}} as we usually do at this time of year. I'm fairly sure it's all thanks to {{cause.said}}. I've already called our suppliers and increased next week's order, so expect a large delivery on Monday. Now, one other thing. {{meaning.said}}. There are only three of us. Anyway, I'll be coming in at around two o'clock this afternoon, and we can talk more then.
    questions:
      - stem: What kind of business does the speaker run?
        correct: '{{shop.option}}'
        distractorsFrom: shop.option
        explanation: Elle vend des **« {{shop.said}} »**, donc elle tient « {{shop.option}} » et non « {{distractors[0]}} ».
        difficulty: 1
      - stem: According to the speaker, what caused an increase in sales?
        correct: '{{cause.option}}'
        distractorsFrom: cause.option
        explanation: La cause suit « thanks to ». **« {{cause.said}} »** se résume par « {{cause.option}} », pas par « {{distractors[0]}} ».
      - stem: Why does the speaker say, "There are only three of us"?
        correct: '{{meaning.option}}'
        distractorsFrom: meaning.option
        explanation: Appuie-toi sur ce qui précède, **« {{meaning.said}} »**. L’intention est « {{meaning.option}} », et non « {{distractors[0]}} ».
        difficulty: 3
