import { buildWorld } from '../support/world/index.js';
import { expect, shown, test } from './fixtures.js';

// Short enough for every field, and with no slash, which a file's name may not hold.
const inMarkup = (word) => `"><u id=live>${word}&lt;`;

/** For each person, lines of a screen's address and the fields that it must show. */
const TOURS = {
  colleague: `
    .                                otherThread.title resource.title workshop.title event.title
    search?q=:threadWord             thread.title thread.body
    search?q=:fileWord               resource.title resource.fileContents
    notifications                    owner.name otherThread.title pastWorkshop.title
    calendar                         workshop.title event.title
    forum                            owner.name thread.title thread.body
    threads/:thread                  thread.title thread.body thread.reading thread.tag otherReply.body
    resources                        resource.title resource.textbook resource.unit
    resources/saved                  resource.title
    resources/:resource              resource.description resource.tag resource.fileName
    resources/:resource/comments     otherComment.text
    collections                      otherCollection.title resource.title
    collections/:collection          collection.title collection.description
    network                          stranger.name
    network/connections              owner.name
    people/:owner                    profile.bio profile.expertise profile.position profile.institution
    people/:student                  student.programme
    messages                         owner.name message.text
    conversations/:conversation      message.text message.attachmentName job.title thread.title
    send/job/:job                    owner.name
    workshops                        workshop.title owner.name
    workshops/:workshop              workshop.title workshop.description
    jobs                             job.title job.city school.name
    jobs/:job                        job.title job.description
    jobs/:emptyJob/apply             emptyJob.title otherApplication.resumeName
    news                             event.title article.title article.body
    news/:event                      event.title event.body event.location`,
  owner: `
    profile                          owner.name profile.certification profile.issuer
    profile/qr                       owner.name
    network/requests                 student.name
    settings/blocked                 blocked.name
    notifications                    hiding.reason job.title
    jobs?view=alerts                 alert.keywords`,
  school: `
    jobs/:job/applicants             owner.name
    applications/:application        application.coverNote application.resumeName
    conversations/:jobConversation   job.title
    workshops/:fullWorkshop/participants  owner.name
    news/:declinedEvent              declinedEvent.reason`,
  moderator: `
    news/submissions                 submittedEvent.title
    moderation                       reportedComment.text report.reason colleague.name`,
};
const MODERATION_TABS = {
  Hidden: ['hiddenThread.title', 'hiddenThread.body'],
  Suspended: ['suspended.name', 'suspension.reason'],
  Log: ['moderator.name', 'hiding.reason'],
};

// Loading the app again for each screen would take most of the test's time.
function goWithinApp(address) {
  history.pushState(null, '', `/app/${address}`);
  dispatchEvent(new PopStateEvent('popstate'));
}

test('markup in every text field shows as text, and script in rich text never runs', async ({
  server,
  open,
}) => {
  test.slow();
  const { people, things, words } = await buildWorld(server, inMarkup);
  const wordOf = (wanted) => words.find(({ label }) => label === wanted).word;
  const values = {
    ...things,
    threadWord: wordOf('thread.body'),
    fileWord: wordOf('resource.fileContents'),
  };

  async function expectAsTyped(page, place, labels) {
    for (const label of labels)
      await expect(
        shown(page, inMarkup(wordOf(label))).first(),
        `${label} on ${place}`,
      ).toBeVisible();
    for (const frame of page.frames()) {
      const signs = await frame.evaluate(() => [
        window.hasRun,
        document.querySelector('#live, [onclick], [onerror], [onload], [href^="javascript"]')
          ?.outerHTML,
      ]);
      expect(signs.filter(Boolean), place).toEqual([]);
    }
  }

  const pages = {};
  for (const [name, tour] of Object.entries(TOURS)) {
    for (const line of tour.trim().split('\n')) {
      const [screen, ...labels] = line.trim().split(/ +/);
      const address = screen.replace(/:(\w+)/g, (_, key) => values[key] ?? people[key].id);
      await pages[name]?.evaluate(goWithinApp, address);
      pages[name] ??= await open(address, people[name]);
      await expectAsTyped(pages[name], screen, labels);
    }
  }

  for (const [name, labels] of Object.entries(MODERATION_TABS)) {
    await pages.moderator.getByRole('tab', { name, exact: true }).click();
    await expectAsTyped(pages.moderator, name, labels);
  }

  const page = pages.owner;
  await page.evaluate(goWithinApp, `threads/${things.thread}/edit`);
  const editor = page.locator('iframe:visible').contentFrame().getByRole('textbox');
  await expect(editor).toContainText(inMarkup(wordOf('thread.body')));
  await expect(editor).toContainText(inMarkup(wordOf('thread.pictureDescription')));
  await people.moderator.post(`/reports/${things.report}/suspend`, {
    reason: people.moderator.say('banner.reason'),
  });
  await expectAsTyped(page, 'the editor, under the banner', ['banner.reason']);

  await page.goto(`/certificates/${things.pastWorkshopCertificate}`);
  await expectAsTyped(page, "a certificate's page", [
    'colleague.name',
    'owner.name',
    'pastWorkshop.title',
  ]);
});
