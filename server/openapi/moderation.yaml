components:
  schemas:
    ModerationTargetType:
      type: string
      enum: [thread, post, offer, housing, message, question, recruiterRequest]
    ModerationDecisionType:
      type: string
      description: |
        `publish` and `reject` settle a pending offer, listing or recruiter request.
        `restore` keeps a reported item and `remove` takes it down.
      enum: [publish, reject, restore, remove]
