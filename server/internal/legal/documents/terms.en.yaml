title: Terms of use
sections:
  - heading: Who runs Jalon
    paragraphs:
      - Jalon is run by $NAME, $ADDRESS. You can write to us at $EMAIL. By creating an account, you accept these terms.
  - heading: The service
    paragraphs:
      - Jalon offers course notes, flashcards, exam practice, a forum, a CV builder, and job and housing ads.
      - Jalon is not affiliated with ETS or CFA Institute. Its questions are practice material, and its scores are estimates with no official value.
  - heading: Your account
    paragraphs:
      - "You must be at least 15. An account is personal: give accurate information, and never share a sign-in code."
  - heading: What you publish
    paragraphs:
      - You keep the rights to what you publish and are responsible for it. You allow us to store it and show it in Jalon, for as long as it stays there.
      - We tolerate no harassment, hate, threats, sexual content, fraud, spam, discriminatory ads, real exam papers, or anything else that is illegal or infringes someone’s rights.
  - heading: Moderation
    paragraphs:
      - You can report content and block a user. A post that contains a blocked term, or that three people report, may be hidden until an editor reviews it. Editors can remove content and suspend an account. To contest a decision, write to $EMAIL.
  - heading: Jobs and housing
    paragraphs:
      - Publishers are responsible for their ads. We review them before publication, but we are not a party to any employment contract or lease. Never pay before visiting a home or to apply for a job.
      - A recruiter may use an application only to fill the position that it answers.
  - heading: Jalon Premium
    paragraphs:
      - A free account has 30 practice questions and one timed exam a day, and sees ads. Premium removes both limits and the ads.
      - Premium is a subscription sold by the App Store or Google Play, at the price and for the period shown before you pay. It renews automatically until you cancel it in the store, at least 24 hours before the period ends. It then stays active until the end of the paid period.
      - Ask the store for a withdrawal or a refund. A subscription serves one Jalon account at a time. Deleting your account or the app does not cancel it.
  - heading: Our content
    paragraphs:
      - Notes, cards, questions and recordings are for your own study. You may not resell them or copy them in bulk. We work to keep them accurate and available, but cannot promise an exam result or a service without interruption.
  - heading: Leaving Jalon
    paragraphs:
      - You can delete your account at any time, in Settings or on our deletion page. The privacy policy says what is erased, and when.
  - heading: Changes and disputes
    paragraphs:
      - The date above identifies the current version. French law applies, without reducing your rights as a consumer where you live. If we disagree, write to us first; you may also turn to a consumer mediator or a court.
