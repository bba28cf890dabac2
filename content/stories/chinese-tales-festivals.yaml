id: chinese-tales-festivals
title: Festivals and Folk Tales
translation: 节日与民间故事
collection: chinese-tales
cover: {color: coral, sprites: [lantern, chinese-girl]}
stories:
  - id: monster-nian
    title: The Monster Nian
    translation: 年兽的传说
    level: medium
    source: 年兽的传说
    scenes: |
      @ night-courtyard nian chinese-farmer surprise
      Once there was a monster called Nian who lived under the sea. | 从前，海底住着一只叫“年”的怪兽。
      On the last night of each year, it came ashore to eat. | 每到除夕，它就上岸来找吃的。
      So everyone ran away to the mountains. | 人们只好都逃进山里。
      @ rice-field chinese-old-woman dumpling chinese-old-man
      One year, an old beggar came as they were leaving. | 有一年，大家正要逃走，来了一位讨饭的老人。
      Only one grandmother stopped to give him some dumplings. | 只有一位老婆婆停下来，给了他一些饺子。
      "Let me stay in your house, and I'll chase Nian away." | “让我在你家住一夜，我来把‘年’赶走。”
      @ night-courtyard nian surprise lantern chinese-old-man
      At midnight, the monster came stamping down the street. | 半夜，怪兽咚咚咚地走进了村子。
      It saw red paper on one door, and its eyes hurt. | 它看见一家门上贴着红纸，眼睛就疼起来。
      It saw bright candles, and it began to shake. | 它看见明亮的烛火，浑身直发抖。
      Then bang, crack, bang, went some burning bamboo! | 接着，烧着的竹子噼里啪啦炸响了！
      Nian ran all the way back to the sea. | “年”一口气逃回了大海。
      @ chinese-town chinese-girl firecracker lantern chinese-old-woman
      In the morning, the people found their village safe. | 第二天早上，人们发现村子好好的。
      Every New Year since, we have had red paper, lights and firecrackers. | 从此每逢过年，家家贴红纸、点灯火、放鞭炮。
  - id: coins-under-pillow
    title: Coins Under the Pillow
    translation: 压岁钱的传说
    level: medium
    source: 压岁钱的传说
    scenes: |
      @ night-courtyard ghost straw-house
      A little spirit called Sui used to creep about at New Year. | 从前，有个叫“祟”的小妖，总在除夕夜出来。
      It touched sleeping children on the head and gave them fevers. | 它一摸熟睡的孩子的头，孩子就会发烧。
      So parents tried to keep their children awake all night. | 所以父母们整夜都不让孩子睡觉。
      @ night-chinese-room chinese-boy coin red-envelope chinese-woman
      One mother gave her son eight coins to play with. | 有位母亲拿出八枚铜钱给儿子玩。
      He wrapped them in red paper and unwrapped them again. | 他用红纸包上，又拆开。
      But his eyes grew heavy, and at last he slept. | 可他的眼皮越来越沉，终于睡着了。
      The red packet lay beside his pillow. | 红纸包就放在枕头边。
      @ night-chinese-room chinese-boy zzz red-envelope ghost
      At midnight, a cold wind blew out the lamp. | 半夜，一阵冷风吹灭了灯。
      A small white hand reached towards the bed. | 一只白白的小手向床边伸来。
      Suddenly, golden light flashed from the packet! | 突然，红纸包里射出一道金光！
      Sui squeaked with fright and fled. | “祟”吓得尖叫一声，逃走了。
      @ chinese-courtyard chinese-boy heart red-envelope chinese-woman
      The eight coins were really the Eight Immortals, keeping watch. | 原来那八枚铜钱是八仙变的，在暗中守护他。
      Now every child gets lucky money, for a safe new year. | 现在，每个孩子都会得到压岁钱，平平安安过新年。
  - id: luck-upside-down
    title: Luck Upside Down
    translation: 福字倒贴
    level: medium
    source: 福字倒贴
    scenes: |
      @ chinese-palace chinese-emperor scroll chinese-princess
      One New Year, the emperor gave an order. | 有一年过年，皇帝下了一道命令。
      Every door must show the word Fu, which means good luck. | 家家门上都要贴一个“福”字。
      @ chinese-town chinese-farmer door lantern
      One poor family could not read. | 有一户穷人家不识字。
      They put theirs up the wrong way round. | 他们把“福”字贴倒了。
      @ chinese-palace chinese-emperor anger chinese-soldier
      Next morning, a guard reported it. | 第二天早上，侍卫把这事报了上去。
      "Are they laughing at me?" shouted the emperor. | 皇帝大怒：“他们是在取笑我吗？”
      "Bring them here to be punished!" | “把他们抓来治罪！”
      @ chinese-palace chinese-emperor question chinese-princess idea
      Kind Empress Ma thought quickly. | 好心的马皇后急中生智。
      In Chinese, "upside down" sounds just like "arrived". | “倒”和“到”的读音是一样的。
      "What a clever family!" she said. | 她说：“这家人真聪明！”
      "They knew you were coming past today." | “他们知道您今天要路过。”
      "So their door says that good luck has arrived!" | “所以门上写的是‘福到了’呀！”
      @ chinese-town chinese-farmer heart door chinese-emperor
      The emperor said it to himself, and began to smile. | 皇帝自己念了一遍，笑了起来。
      The family was safe, and next year everyone copied them. | 那家人平安无事，第二年，大家都学着倒贴了。
  - id: city-full-of-lanterns
    title: A City Full of Lanterns
    translation: 元宵姑娘
    level: medium
    source: 元宵姑娘
    scenes: |
      @ garden chinese-girl tears blossom-tree chinese-scholar
      Yuanxiao made the best rice balls in the emperor's kitchen. | 宫女元宵做的汤圆是御膳房里最好的。
      But she had not seen her family for years. | 可她已经好几年没见到家人了。
      Clever Dongfang Shuo found her crying and promised to help. | 聪明的东方朔看见她在哭，答应帮她。
      @ chinese-town chinese-scholar speech chinese-man surprise
      He dressed as a fortune teller and went into the city. | 他扮成算命先生，来到街上。
      "The Fire God is coming to burn the town!" he said. | 他说：“火神要来烧长安城了！”
      @ chinese-palace chinese-scholar chinese-emperor question
      The worried emperor asked him what to do. | 皇帝很着急，问他该怎么办。
      "The god loves rice balls, so let Yuanxiao make some." | “火神爱吃汤圆，就让元宵来做。”
      "Then hang red lanterns everywhere and call everyone into the streets." | “再到处挂上红灯，让大家都上街。”
      "From heaven, it will look as if we're burning already." | “从天上看，就像城里已经着火了。”
      @ night-courtyard chinese-girl lantern lantern chinese-woman
      On the fifteenth night, the whole city glowed. | 正月十五的晚上，全城一片通明。
      Yuanxiao walked out carrying a lantern with her name on it. | 元宵提着写有自己名字的灯笼走了出来。
      "Yuanxiao! Our Yuanxiao!" cried a voice in the crowd. | 人群里有人喊：“元宵！我们的元宵！”
      @ night-courtyard chinese-girl heart chinese-woman chinese-man
      She ran into her mother's arms at the very first Lantern Festival. | 她扑进了母亲怀里，这就是第一个元宵节。
  - id: dragon-boats-for-qu-yuan
    title: Dragon Boats for Qu Yuan
    translation: 端午节的传说
    level: medium
    source: 端午节的传说
    scenes: |
      @ chinese-palace chinese-scholar chinese-emperor
      Qu Yuan was a poet who loved his country, Chu. | 屈原是一位诗人，深爱着自己的楚国。
      "Do not trust the King of Qin," he warned. | 他劝楚王：“不要相信秦王。”
      But the king liked sweeter words, and sent him far away. | 可楚王爱听好话，把他流放到了远方。
      @ river chinese-scholar tears scroll
      For years he walked by the rivers, writing poems about home. | 许多年里，他在江边徘徊，写下思念故国的诗。
      The fishermen and farmers all grew to love him. | 渔夫和农民都很敬爱他。
      Then came the news that Qin had taken the capital. | 后来传来消息，秦军攻破了楚国的都城。
      On the fifth day of the fifth month, the river took him. | 五月初五那天，他沉入了汨罗江。
      @ river chinese-fisherman boat drum chinese-man
      The people raced out in their boats to find him. | 人们争着划船去找他。
      They beat drums to frighten the fish away. | 他们敲着鼓，想把鱼吓走。
      They threw in rice, wrapped in leaves, for the fish to eat. | 又把叶子包的米饭投进江里喂鱼。
      They searched until dark, but he was gone. | 一直找到天黑，也没有找到他。
      @ river chinese-boy boat dragon chinese-girl
      Every year on that day, the dragon boats race again. | 每年的这一天，龙舟都会再次竞渡。
      We eat rice dumplings, and we remember Qu Yuan. | 我们吃着粽子，纪念屈原。
  - id: up-hill-on-double-ninth
    title: Up the Hill on the Double Ninth
    translation: 重阳节的传说
    level: medium
    source: 重阳节的传说
    scenes: |
      @ river chinese-young-man tears nian
      A monster lived in the River Ru and breathed out sickness. | 汝河里住着一个瘟魔，到处散播瘟疫。
      Whenever it came, whole villages fell ill. | 它一出来，整村的人都会病倒。
      Young Huan Jing set off to learn how to stop it. | 年轻的桓景出门去学降魔的本领。
      @ mountain chinese-young-man sword chinese-immortal crane
      A crane led him to an immortal, who taught him the sword. | 一只仙鹤领他找到一位仙人，仙人教他剑法。
      "It will come on the ninth day of the ninth month." | “九月初九，瘟魔又要来了。”
      "Take these dogwood leaves and this chrysanthemum wine, and hurry home." | “带上这些茱萸叶和菊花酒，快回家去。”
      @ mountain chinese-young-man chinese-old-woman leaf chinese-girl
      Huan Jing led all the villagers up a high hill. | 桓景领着乡亲们登上高山。
      He helped the old people first. | 他先把老人们扶了上去。
      Everyone got one leaf to wear and one sip to drink. | 每人佩一片茱萸叶，喝一口菊花酒。
      @ mountain chinese-young-man sword nian dizzy
      The monster rushed after them, but the smell made it dizzy. | 瘟魔追了过来，却被香气熏得头晕眼花。
      Huan Jing ran down with his sword and finished it. | 桓景提剑冲下山，除掉了它。
      @ mountain chinese-girl flower chinese-old-woman heart
      On the Double Ninth, we still climb hills with our grandparents. | 直到今天，重阳节我们还陪着老人去登高。
  - id: last-pot-of-porridge
    title: The Last Pot of Porridge
    translation: 腊八粥的传说
    level: medium
    source: 腊八粥的传说
    scenes: |
      @ chinese-courtyard chinese-old-man sack chinese-young-man zzz
      An old farmer worked hard and filled his barn with grain. | 一位老农辛勤劳作，粮仓装得满满的。
      "Keep planting, and keep saving," he told his son. | 他嘱咐儿子：“要年年耕种，时时节省。”
      @ chinese-room chinese-young-man feast chinese-woman
      But after he died, the son and his wife only played. | 可他去世后，儿子和媳妇只顾玩乐。
      "Why plant in spring? The barn is full!" | “春天何必种地？粮仓满着呢！”
      "Why weed in summer? It's too hot!" | “夏天何必锄草？天太热了！”
      @ snow chinese-young-man tears straw-house chinese-woman
      Then came the eighth day of the twelfth month. | 转眼到了腊月初八。
      Snow was falling, and the barn was empty. | 外面下着大雪，粮仓已经空了。
      @ chinese-room chinese-young-man broom beans chinese-woman
      They took a little brush and swept every crack and corner. | 他们拿起小扫帚，把每条缝、每个角落都扫了一遍。
      Here was some rice, and there were a few red beans. | 这里有一点儿米，那里有几颗红豆。
      They found millet, peanuts and three dry dates. | 还找到些小米、花生和三颗干枣。
      @ chinese-room chinese-young-man porridge chinese-woman
      It all made just one pot of porridge. | 所有的东西只够熬一锅粥。
      They ate it slowly, and next spring they were first to plant. | 他们慢慢地喝完，第二年春天，最早下了地。
      People still cook Laba porridge, so as not to forget. | 人们至今还熬腊八粥，为的是不忘记这个教训。
  - id: dumplings-for-cold-ears
    title: Dumplings for Cold Ears
    translation: 饺子的传说
    level: medium
    source: 饺子的传说
    scenes: |
      @ snow chinese-old-man chinese-boy tears chinese-farmer
      Doctor Zhang Zhongjing came home to his village in deep winter. | 隆冬时节，名医张仲景回到了家乡。
      The poor people by the road were thin and cold. | 路边的穷人又瘦又冷。
      Many had sore, frozen ears. | 许多人的耳朵都冻伤了。
      "They need medicine," he thought, "but they need dinner too." | 他想：“他们需要药，可也需要一顿饭。”
      @ snow chinese-old-man pot fire ginger
      He put up a tent and set a huge pot inside. | 他搭起棚子，支起一口大锅。
      He boiled mutton with ginger and other warming herbs. | 他把羊肉和生姜等驱寒的药材一起煮。
      Then he chopped it up and wrapped it in thin dough. | 再捞出来切碎，用薄薄的面皮包好。
      @ snow chinese-old-man dumpling chinese-boy surprise
      "They look like little ears!" said a boy. | 一个男孩说：“它们像小耳朵！”
      "Yes, two for you, and a bowl of soup." | “对，给你两只，再加一碗汤。”
      Warmth ran from the boy's stomach right up to his ears. | 一股暖流从男孩的肚子一直涌到耳朵。
      By New Year, everyone's ears were well. | 到过年的时候，大家的耳朵都好了。
      @ chinese-room chinese-girl dumpling chinese-old-woman heart
      That is why we eat dumplings on the year's shortest day. | 所以，我们在冬至这天吃饺子。
      "Eat up," says Grandma, "or your ears will freeze off!" | 奶奶总说：“快吃，不然耳朵要冻掉啦！”
  - id: two-guards-at-door
    title: Two Guards at the Door
    translation: 门神的传说
    level: medium
    source: 门神的传说
    scenes: |
      @ night-chinese-room chinese-emperor surprise ghost bed
      Emperor Taizong could not sleep. | 唐太宗睡不着觉。
      Every night, he heard ghosts howling outside his room. | 每天夜里，他都听见门外有鬼在叫。
      He grew pale and thin. | 他变得又苍白又消瘦。
      @ night-courtyard chinese-general door chinese-general
      "Leave it to us," said his two bravest generals. | 两位最勇猛的将军说：“交给我们吧。”
      Qin Qiong stood on the left, and Yuchi Gong on the right. | 秦琼站在门左边，尉迟恭站在门右边。
      They wore full armour and their fiercest faces. | 他们全身披挂，怒目圆睁。
      That night, there was not a sound. | 那一夜，一点儿动静也没有。
      @ chinese-palace chinese-general zzz chinese-emperor idea
      They stood there the next night, and the next. | 第二夜、第三夜，他们还是站在那里。
      Now the emperor slept well, but his generals could hardly stand. | 皇帝睡好了，两位将军却快站不住了。
      "This is not fair on you," he said. "Call my painter!" | 太宗说：“太辛苦你们了，快叫画师来！”
      @ night-courtyard painting door ghost surprise
      The painter made two pictures and stuck them on the doors. | 画师画了两幅像，贴在门上。
      The ghosts took one look and ran, just as before. | 鬼一看，照样吓跑了。
      Ever since, the two generals have guarded doors all over China. | 从此，两位将军就守在了千家万户的门上。
  - id: race-of-twelve-animals
    title: The Race of the Twelve Animals
    translation: 十二生肖的传说
    level: medium
    source: 十二生肖的传说
    scenes: |
      @ sky chinese-emperor speech rat ox
      The Jade Emperor wanted twelve animals to name the years. | 玉皇大帝要选十二种动物给年份命名。
      "The first twelve across the river shall win," he said. | 他说：“最先过河的十二个入选。”
      @ rice-field cat zzz rat
      "Wake me in the morning," said the cat to the rat. | 猫对老鼠说：“明早记得叫醒我。”
      But the rat crept off alone and rode on the ox's head. | 老鼠却独自溜走，骑到了牛头上。
      @ river rat ox tiger rabbit
      Near the bank, he jumped off and came first! | 快到岸时，他往前一跳，得了第一！
      The ox was second, and the wet tiger third. | 牛第二，湿淋淋的老虎第三。
      The rabbit hopped over on stones. | 兔子踩着石头跳了过来。
      @ river dragon snake horse goat
      The dragon was fifth, because he had stopped to make rain. | 龙因为半路去降雨，排了第五。
      The snake slid out and made the horse jump. | 蛇突然钻出来，把马吓了一跳。
      The goat, the monkey and the rooster shared a raft. | 羊、猴和鸡同乘一只木筏。
      @ river monkey rooster dog pig
      The dog had stopped for a bath, and the pig for lunch. | 狗在半路洗了个澡，猪在半路吃了顿饭。
      @ rice-field cat anger rat
      When the cat woke up, it was all over. | 等猫醒来，比赛早结束了。
      Cats have been chasing rats ever since. | 从那以后，猫见了老鼠就追。
  - id: give-me-back-my-horns
    title: Give Me Back My Horns
    translation: 公鸡借角
    level: medium
    source: 公鸡借角
    scenes: |
      @ chinese-courtyard rooster sparkles dragon
      Long ago, the rooster had a fine pair of horns. | 很久以前，公鸡长着一对漂亮的角。
      The dragon had none, and he was going to visit heaven. | 龙没有角，而他正要上天做客。
      "Brother Rooster, may I borrow your horns?" he asked. | 他问：“鸡大哥，能把角借给我吗？”
      @ chinese-courtyard rooster question centipede dragon
      "How do I know you'll bring them back?" | “我怎么知道你会不会还？”
      A centipede crawled out from under a stone. | 一条蜈蚣从石头底下爬了出来。
      "I promise that he will," she said. | 她说：“我担保他一定还。”
      "If he doesn't, you can eat me!" | “他要是不还，你就吃了我！”
      So the rooster handed them over. | 公鸡就把角借给了龙。
      @ sky dragon heart cloud
      In heaven, everyone said how grand the dragon looked. | 到了天上，大家都夸龙真威风。
      He kept the horns one more day, and then one more. | 他多戴了一天，又多戴了一天。
      He is wearing them still. | 直到现在，他还戴着呢。
      @ chinese-courtyard rooster anger sun
      The rooster grew so angry that his face turned red. | 公鸡气得脸都红了。
      He pecks at every centipede he sees. | 他一见蜈蚣就啄。
      And each morning he shouts at the sky, "Give me my horns!" | 每天早上，他都冲着天大叫：“龙哥哥，角还我！”
  - id: tigers-teacher
    title: The Tiger's Teacher
    translation: 老虎学艺
    level: medium
    source: 老虎学艺
    scenes: |
      @ forest tiger tears cat
      The tiger was once so clumsy that he could catch nothing. | 从前，老虎笨手笨脚，什么也捉不到。
      "Please be my teacher," he begged the cat. | 他求猫：“请您做我的师父吧。”
      @ forest cat tiger paw-prints
      The cat taught him to walk without a sound. | 猫教他走路不出声。
      She taught him to hide, to wait and to spring. | 又教他怎样躲藏、等待、猛扑。
      He learned fast, and soon the whole forest feared him. | 他学得很快，不久，整个森林都怕他了。
      @ forest cat question tiger
      "Have you taught me everything now?" he asked one day. | 一天，他问：“您把本领都教给我了吧？”
      The cat saw him lick his lips. | 猫看见他舔了舔嘴唇。
      "Everything you need," she said. | 她说：“你用得着的都教了。”
      "Good. Then I don't need you!" | “好，那我就用不着你了！”
      @ forest cat tree tiger surprise
      He sprang at her, but his paws closed on air. | 他猛扑过去，却扑了个空。
      The cat was sitting at the top of a tree. | 猫已经坐在树顶上了。
      "You never taught me that!" he roared. | 他吼道：“这一招你没教我！”
      "No," said the cat, washing her face. "Wasn't that lucky?" | 猫洗着脸说：“是啊，幸亏没教。”
  - id: crossing-bridge-noodles
    title: Noodles Across the Bridge
    translation: 过桥米线的传说
    level: medium
    source: 过桥米线的传说
    scenes: |
      @ pond chinese-scholar books bridge chinese-woman
      A scholar in Yunnan was studying for the great exam. | 云南有位秀才，正在为赶考苦读。
      He worked on a quiet island in a lake. | 他在湖心一座安静的小岛上读书。
      Every day, his wife carried his lunch across a long bridge. | 妻子每天走过一座长桥，给他送午饭。
      But it was always cold when he ate it. | 可等他吃的时候，饭菜总是凉的。
      @ chinese-room chinese-woman idea stew
      "He is getting so thin," she thought, and made chicken soup. | 她想：“他越来越瘦了。”就炖了一锅鸡汤。
      On the way, she sat down to rest and fell asleep. | 半路上，她坐下歇脚，竟睡着了。
      @ pond chinese-woman surprise pot bridge
      When she woke, she touched the pot. It was still hot! | 她醒来一摸，锅还是热的！
      Golden oil lay on the soup, like a warm blanket. | 汤上浮着一层金黄的油，就像盖了一床被子。
      @ pond chinese-scholar heart noodles chinese-woman
      After that, she carried soup, noodles and thin meat separately. | 从此，她把鸡汤、米线和薄肉片分开带去。
      She put them together at his table, and the soup cooked everything. | 到了桌前再放到一起，热汤一烫就全熟了。
      @ chinese-town chinese-scholar noodles chinese-woman heart
      He grew strong again and passed the exam. | 秀才身体好了起来，也考中了。
      "Thank my wife," he told everyone, "and her bridge-crossing noodles!" | 他逢人就说：“多亏了我的妻子，还有她的过桥米线！”
  - id: pear-seller-and-stranger
    title: The Pear Seller and the Stranger
    translation: 种梨
    level: medium
    source: 种梨
    scenes: |
      @ chinese-town chinese-merchant pear cart chinese-immortal
      A man was selling sweet pears from a cart. | 有个人推着一车甜梨在卖。
      A ragged old stranger asked him for just one. | 一个衣衫破旧的老道士向他讨一个。
      "Go away! No money, no pears!" | “走开！没钱就别想吃梨！”
      A kind worker bought one and gave it to the stranger. | 一个好心的伙计买了一个送给道士。
      @ chinese-town chinese-immortal seedling chinese-boy surprise
      "Thank you. Now let me give you all some of mine." | “多谢。现在我也请大家吃我的梨。”
      He ate the pear, planted a seed and watered it. | 他吃完梨，种下一粒籽，浇上水。
      A green shoot came up at once. | 绿芽立刻冒了出来。
      @ chinese-town chinese-immortal tree pear chinese-merchant
      It grew into a tree, flowered, and hung heavy with fruit. | 芽长成树，开了花，结满了果子。
      He gave a pear to everyone in the crowd. | 他把梨分给了围观的每一个人。
      Then he chopped down the tree and carried it away. | 然后他砍倒梨树，扛着走了。
      @ chinese-town chinese-merchant surprise cart
      The seller had been watching with his mouth open. | 卖梨的一直张着嘴在看热闹。
      Now he turned round, and his cart was empty! | 这时他回头一看，车上空了！
      One of its wooden handles was missing, too. | 连车把也少了一根。
  - id: hundred-birds-thank-phoenix
    title: A Hundred Birds Thank the Phoenix
    translation: 百鸟朝凤
    level: medium
    source: 百鸟朝凤
    scenes: |
      @ forest phoenix basket sparrow
      Long ago, the phoenix was a plain little bird. | 很久以前，凤凰只是一只不起眼的小鸟。
      While the others played, she gathered seeds and nuts. | 别的鸟玩耍时，她在收集种子和果实。
      She even picked up the ones they threw away. | 连别人扔掉的，她也捡起来。
      "What a silly old saver!" they sang. | 鸟儿们唱道：“真是个小气的傻瓜！”
      @ desert sparrow tears parrot sun
      Then came a year with no rain. | 后来有一年，一滴雨也没下。
      The leaves fell, and there was nothing to eat. | 树叶落光了，什么吃的也没有。
      The birds grew too weak to fly. | 鸟儿们饿得飞不动了。
      @ cave phoenix chestnut sparrow parrot
      "Come with me," said the phoenix, and opened her cave. | 凤凰说：“跟我来。”她打开了自己的山洞。
      She shared out everything, and it lasted until the rain. | 她把所有的存粮都分给大家，一直撑到了下雨。
      @ forest phoenix sparkles peacock parrot
      Afterwards, each bird pulled out its most beautiful feather. | 后来，每只鸟都拔下自己最漂亮的一根羽毛。
      They made her a coat of a hundred colours. | 大家给她做了一件五光十色的百鸟衣。
      They chose her as their queen. | 还推选她做百鸟之王。
      And every year, they all fly in for her birthday. | 每年她过生日，百鸟都会飞来祝贺。
  - id: snail-girl
    title: The Snail Girl
    translation: 田螺姑娘
    level: long
    source: 田螺姑娘
    scenes: |
      @ rice-field chinese-young-man snail
      Xie Duan had no family, and he worked alone in his field all day. | 谢端没有亲人，整天一个人在田里干活儿。
      One evening he found a snail as big as a bowl. | 一天傍晚，他捡到一只碗那么大的田螺。
      "You look lonely, too," he said, and he kept it in his water jar. | 他说：“你也怪孤单的。”就把它养在水缸里。
      @ chinese-room chinese-young-man surprise rice water-jar
      The next day, he came home to a wonderful smell. | 第二天，他一回家就闻到一股香味。
      There was hot rice on the table, and the floor had been swept. | 桌上摆着热饭，地也扫过了。
      The same thing happened every day for ten days. | 一连十天，天天如此。
      @ rice-field chinese-young-man chinese-old-woman question
      He went next door to thank his neighbour. | 他到隔壁去感谢邻居。
      "It wasn't me," she laughed. "I thought you had a secret wife!" | 邻居笑道：“不是我，我还以为你偷偷娶了媳妇呢！”
      @ chinese-room chinese-fairy water-jar chinese-young-man surprise
      So next morning he went out as usual, then crept back and peeped in. | 第二天早上，他照常出门，又悄悄溜回来往屋里看。
      A girl stepped out of the water jar and began to light the stove. | 一位姑娘从水缸里走出来，开始生火。
      He pushed open the door and asked, "Who are you?" | 他推开门问：“你是谁？”
      @ chinese-room chinese-fairy tears shell chinese-young-man
      "I am a fairy from the Silver River," she said. | 她说：“我是天河里的仙女。”
      "Heaven saw how hard you work, and sent me to help for ten years." | “上天见你这么勤劳，派我来帮你十年。”
      "But now that you have seen me, I cannot stay." | “可现在你看见了我，我就不能留下了。”
      He begged her, but she shook her head. | 他苦苦挽留，她还是摇了摇头。
      @ rice-field chinese-young-man chinese-fairy rain
      "Keep your rice in my shell, and it will never be empty." | “用我的壳装米，米就永远吃不完。”
      A soft rain blew past, and she was gone. | 一阵细雨飘过，她不见了。
      @ rice-field chinese-young-man shell rice chinese-old-woman
      Xie Duan went on working hard, and he was never hungry again. | 谢端依旧勤劳，再也没有挨过饿。
      In time he had a family, and he built a little temple to thank her. | 后来他成了家，还修了一座小庙来感谢她。
  - id: mulan-joins-army
    title: Mulan Joins the Army
    translation: 木兰从军
    level: long
    source: 木兰从军
    scenes: |
      @ chinese-room chinese-woman loom chinese-old-man tears
      Mulan sat at her loom, but she was not weaving. | 木兰坐在织布机前，却没有织布。
      The emperor needed one man from every family, and her father's name was on the list. | 朝廷要每家出一个男丁，名册上有父亲的名字。
      Father was old and ill, and her brother was only a child. | 父亲年老多病，弟弟还是个孩子。
      "I will go in your place," she said. | 她说：“我替您去。”
      @ chinese-town mulan horse chinese-merchant
      She bought a horse in the east market and a saddle in the west. | 她在东市买了马，在西市买了鞍。
      She tied up her hair, put on armour and rode away at dawn. | 她束起头发，穿上铠甲，天一亮就出发了。
      @ night-pond mulan tears horse
      That night she lay beside the Yellow River. | 那天夜里，她睡在黄河边。
      She could not hear her parents calling, only the rushing water. | 她听不见爹娘的呼唤，只听见哗哗的流水声。
      @ snow mulan flag chinese-soldier
      For twelve years she rode over mountains and fought in the snow. | 十二年里，她翻山越岭，在冰雪中作战。
      She was quick and brave, and the soldiers trusted her with their lives. | 她机智勇敢，士兵们都把性命托付给她。
      Not one of them guessed her secret. | 谁也没有猜到她的秘密。
      @ chinese-palace mulan gold chinese-emperor
      When the war was won, the emperor offered her gold and a high position. | 打了胜仗，皇帝要赏她黄金，封她做大官。
      "I only want a fast horse to take me home," she said. | 她说：“我只要一匹快马，送我回家。”
      @ chinese-courtyard mulan chinese-old-man heart chinese-old-woman
      Her parents came out to meet her, leaning on each other. | 父母互相搀扶着出来迎接她。
      She went into her old room, put on her old dress and combed her hair. | 她走进从前的房间，换上从前的衣裙，梳好头发。
      @ chinese-courtyard chinese-woman chinese-soldier surprise chinese-soldier
      Then she stepped outside to greet her army friends. | 然后，她出门去见军中的伙伴。
      "Twelve years together, and we never knew!" they cried. | 他们惊叫：“同行十二年，我们竟然不知道！”
      "When two rabbits run side by side," laughed Mulan, "who can tell which is which?" | 木兰笑道：“两只兔子并排跑，谁分得出是雄是雌？”
  - id: hailibu-hunter
    title: Hailibu the Hunter
    translation: 猎人海力布
    level: long
    source: 猎人海力布
    scenes: |
      @ forest chinese-archer white-snake hawk
      Hailibu was a hunter who always shared what he caught. | 海力布是个猎人，打到猎物总是分给大家。
      One day he saved a little white snake from a hawk. | 一天，他从老鹰爪下救出一条小白蛇。
      "I am the Dragon King's daughter," she said. "Come, my father will thank you." | 小白蛇说：“我是龙王的女儿，跟我来，父亲会报答你的。”
      @ underwater chinese-archer gem dragon-king
      The Dragon King gave him a precious stone from his own mouth. | 龙王把含在嘴里的宝石送给了他。
      "With this, you will understand every bird and beast." | “有了它，你就能听懂飞禽走兽的话。”
      "But never tell anyone what you hear, or you will turn to stone." | “可你听到的话不能告诉别人，不然就会变成石头。”
      @ forest chinese-archer surprise magpie sparrow
      For years, Hailibu was the best hunter in the land. | 此后好几年，海力布都是最出色的猎人。
      Then one morning, he heard the birds screaming to each other. | 一天早上，他听见鸟儿们在惊慌地叫。
      "Fly away! Tonight the mountain will burst, and a flood will cover everything!" | “快飞走！今晚大山要崩塌，洪水会淹没一切！”
      @ rice-field chinese-archer chinese-old-man question chinese-woman
      He ran to the village and told everyone to leave at once. | 他跑回村里，叫大家马上搬走。
      "Leave our homes? On such a fine day? Why?" | “离开家？天气这么好，为什么？”
      "I can't tell you. Please, just believe me!" | “我不能说。求求你们，相信我！”
      But nobody moved, and the sun was going down. | 可是谁也不动，太阳眼看就要落山了。
      @ rice-field chinese-archer tears chinese-girl chinese-old-man
      Hailibu looked at the children playing in the grass. | 海力布看了看在草地上玩耍的孩子们。
      Then he told them about the snake, the stone and the birds. | 然后，他把小白蛇、宝石和鸟儿的话都说了出来。
      As he spoke, his feet turned grey, then his hands, and then he was still. | 说着说着，他的脚变成了石头，接着是手，最后一动也不动了。
      @ mountain chinese-woman tears chinese-girl rain
      Weeping, the people took their children and their sheep and ran. | 乡亲们哭着，带上孩子，赶着羊群逃走了。
      That night the mountain burst, but every one of them was safe. | 那天夜里山真的崩了，可他们全都平安无事。
      @ mountain chinese-girl flower rock chinese-old-man
      Later they found the stone and set it on the highest hill. | 后来，他们找到那块石头，把它立在最高的山上。
      They call it Hailibu to this day. | 直到今天，人们还叫它“海力布”。
  - id: wonderful-brocade
    title: The Wonderful Brocade
    translation: 一幅壮锦
    level: long
    source: 一幅壮锦
    scenes: |
      @ chinese-room chinese-old-woman loom painting
      An old Zhuang woman once saw a picture of a beautiful village. | 一位壮族老妈妈看见一幅画，画着一个美丽的村庄。
      She loved it so much that she began to weave it in silk. | 她喜欢极了，就用丝线把它织成锦。
      She wove day and night for three years. | 她日日夜夜地织了三年。
      @ rice-field chinese-old-woman surprise carpet wind
      On the day she finished, a great wind carried the brocade away to the east. | 织好的那一天，一阵大风把壮锦卷向了东方。
      "Find it for me, my sons," she said, and fell ill. | 她说：“孩子们，替我找回来吧。”说完就病倒了。
      @ mountain chinese-man gold chinese-old-man
      The eldest son came to a mountain pass, where an old stranger sat. | 大儿子来到一个山口，那里坐着一位老人。
      "The fairies of Sun Mountain have it. You must cross fire and ice." | “壮锦在太阳山的仙女那里，你得过火山、渡冰海。”
      "Or you can take this box of gold instead." | “要不，你就拿走这盒金子。”
      He took the gold and went off to the city, and so did the second son. | 大儿子拿了金子进城去了，二儿子也是这样。
      @ mountain chinese-young-man white-horse fire
      But the youngest said, "Gold will not make my mother well." | 小儿子却说：“金子治不好妈妈的病。”
      A stone horse came to life and carried him through the flames. | 一匹石马活了过来，驮着他冲过了火焰。
      It swam the icy sea, and he did not cry out once. | 又游过了冰海，他一声也没有吭。
      @ sky chinese-young-man carpet chinese-fairy
      On Sun Mountain, the fairies were busy copying his mother's work. | 太阳山上，仙女们正照着妈妈的壮锦织呢。
      One, in a red dress, loved it so much that she wove herself into it. | 一位红衣仙女太喜欢它了，把自己也绣了上去。
      @ rice-field chinese-young-man carpet chinese-old-woman heart
      He raced home and spread the brocade out in the sun. | 他飞奔回家，把壮锦铺在阳光下。
      It grew wider and wider, until it covered all the land. | 壮锦越变越大，铺满了大地。
      @ garden chinese-old-woman chinese-young-man chinese-fairy lotus
      The houses, the fruit trees and the fish pond all became real. | 房屋、果树、鱼塘，全都变成了真的。
      And by the pond stood a girl in a red dress. | 池塘边还站着一位红衣姑娘。
      The old woman invited all her neighbours to come and live there too. | 老妈妈把乡亲们都请来一起住。
  - id: ye-xian-and-golden-shoe
    title: Ye Xian and the Golden Shoe
    translation: 叶限
    level: long
    source: 叶限
    scenes: |
      @ pond chinese-woman heart goldfish
      Ye Xian's stepmother made her fetch water and wood from morning to night. | 后母让叶限从早到晚打水、砍柴。
      Her only friend was a fish with red fins and golden eyes. | 她唯一的朋友是一条红鳍金眼的鱼。
      She shared her food with it, and it came only when she called. | 她把自己的饭分给它吃，只有她来，鱼才露头。
      @ pond chinese-old-woman goldfish surprise
      One day the stepmother put on Ye Xian's coat, tricked the fish and cooked it. | 一天，后母穿上叶限的衣服，骗出鱼来，把它煮了。
      @ meadow chinese-woman tears chinese-immortal
      As Ye Xian wept, an old man came down from the sky. | 叶限正在哭，一位老人从天而降。
      "Find the bones and keep them safe," he said. | 他说：“把鱼骨找出来，好好收着。”
      "Your friend will still give you whatever you need." | “你需要什么，你的朋友还会给你。”
      @ rice-field chinese-woman sparkles dress shoe
      When the festival came, she was left at home to watch the fruit trees. | 过节那天，她被留在家里看果树。
      She whispered to the bones, and there lay a blue-green dress and golden shoes. | 她对鱼骨轻声一说，眼前就出现了翠绿的衣裙和一双金鞋。
      At the festival, everyone turned to look at her. | 到了节日的会场，人人都回头看她。
      "Isn't that our Ye Xian?" said her stepsister. | 后母的女儿说：“那不是我们家叶限吗？”
      @ road chinese-woman surprise shoe
      She ran home so fast that she lost one shoe. | 她急忙跑回家，跑丢了一只鞋。
      It was sold and sold again, until it reached the king of an island. | 这只鞋几经转卖，到了一位海岛国王的手里。
      @ chinese-palace chinese-emperor question shoe
      It was as light as a feather and made no sound on stone. | 它轻得像羽毛，踩在石头上也没有声音。
      Every woman in his land tried it, but it fitted nobody. | 全国的女子都试过了，没有一个穿得上。
      He searched from house to house until he found the other one. | 他挨家挨户地找，终于找到了另一只。
      @ rice-field chinese-woman shoe chinese-emperor heart
      Ye Xian put on both shoes, and they fitted perfectly. | 叶限穿上两只鞋，正好合脚。
      She sailed away to be queen, and she took her old friend's bones with her. | 她乘船去做了王后，还带上了老朋友的鱼骨。
  - id: walking-through-walls
    title: Walking Through Walls
    translation: 崂山道士
    level: long
    source: 崂山道士
    scenes: |
      @ mountain chinese-young-man chinese-immortal temple
      A rich young man named Wang went to Mount Lao to learn magic. | 有个姓王的富家子弟到崂山去学法术。
      "I'm afraid you won't like hard work," said the old master. | 老道士说：“只怕你吃不了苦。”
      "Oh, I love it!" said Wang. | 王生说：“我最能吃苦了！”
      @ forest chinese-young-man tears axe sticks
      Next morning, he was given an axe and sent to cut wood. | 第二天一早，师父给他一把斧头，让他去砍柴。
      After a month his hands were covered in blisters, and he wanted to go home. | 一个月后，他满手是泡，想回家了。
      @ night-chinese-room chinese-immortal chinese-fairy chinese-young-man surprise
      That evening, the master cut a paper circle and stuck it on the wall. | 那天晚上，师父剪了一张圆纸贴在墙上。
      It shone like the moon, and a tiny lady stepped out and danced. | 纸像月亮一样亮起来，一位小仙女从里面走出来跳舞。
      So Wang stayed another month, but all he got was more wood to cut. | 王生就又待了一个月，可还是天天砍柴。
      @ chinese-courtyard chinese-young-man wall chinese-immortal
      "Teach me one small trick before I go," he begged. "How do you walk through walls?" | 他恳求道：“我走之前，教我一个小法术吧。怎样才能穿墙？”
      The master taught him some words and said, "Put your head down and run." | 师父教了他几句口诀，说：“低下头，往前冲。”
      Wang ran, and suddenly he was on the other side! | 王生一冲，一下子就到了墙那边！
      "Keep your heart honest and don't show off," said the master, "or it won't work." | 师父说：“要心术端正，不可炫耀，不然就不灵了。”
      @ chinese-room chinese-young-man sparkles chinese-woman question
      Wang started boasting as soon as he got home. | 王生一到家就吹起牛来。
      "I have lived with immortals, and no wall can stop me!" | “我见过神仙了，什么墙都挡不住我！”
      "I don't believe it," said his wife. | 妻子说：“我才不信。”
      "Then watch this!" | “那你看好了！”
      @ chinese-courtyard chinese-young-man dizzy wall chinese-woman
      He said the words, put his head down and ran as fast as he could. | 他念起口诀，低下头，拼命冲了过去。
      Bang! | 咚！
      His wife helped him up, trying not to laugh. | 妻子忍着笑把他扶了起来。
      On his forehead was a bump as big as an egg. | 他的额头上鼓起一个鸡蛋大的包。
  - id: peach-blossom-spring
    title: Peach Blossom Spring
    translation: 桃花源记
    level: long
    source: 桃花源记
    scenes: |
      @ river chinese-fisherman boat blossom-tree
      A fisherman rowed up a stream one day and forgot how far he had gone. | 一天，一个渔夫沿着小溪划船，忘了走了多远。
      Suddenly there were peach trees on both banks, all in flower. | 忽然，两岸都是桃树，正开着花。
      Pink petals floated down around his boat. | 粉红的花瓣纷纷飘落在船边。
      @ cave chinese-fisherman question sparkles
      Where the trees ended, he found a small opening in a hill. | 桃林的尽头有一座山，山上有个小洞口。
      A little light was shining inside, so he squeezed through. | 洞里隐约有光，他就挤了进去。
      @ rice-field chinese-fisherman surprise hen chinese-girl
      He came out into a wide, sunny valley. | 眼前是一片开阔明亮的山谷。
      There were neat houses, green fields and ponds with bamboo around them. | 那里有整齐的房屋、碧绿的田地，还有翠竹环绕的池塘。
      Dogs barked, hens clucked, and old and young all looked happy. | 狗在叫，鸡在啼，老人和孩子个个都很快乐。
      @ rice-field chinese-fisherman feast chinese-old-man chinese-woman
      The people were amazed to see him, and every family asked him to dinner. | 那里的人见了他十分惊奇，家家都请他去吃饭。
      "Our ancestors came here to escape a war," they said. | 他们说：“我们的祖先为了躲避战乱来到这里。”
      "Tell us, is the King of Qin still on the throne?" | “请问，现在还是秦朝吗？”
      "That was six hundred years ago!" said the fisherman. | 渔夫说：“那是六百年前的事啦！”
      @ rice-field chinese-fisherman chinese-old-man
      He told them of all the wars since then, and they sighed. | 他讲起此后的一场场战乱，大家都连连叹息。
      After a few happy days, he began to miss home and said goodbye. | 快快乐乐地住了几天，他想家了，便向大家告辞。
      "Please don't tell anyone about us," they said. | 他们说：“请不要对外面的人说起我们。”
      @ chinese-town chinese-fisherman speech chinese-official
      But he marked the way as he went, and hurried to tell the governor. | 可他一路做了记号，回去就报告了太守。
      The governor sent men back with him at once. | 太守马上派人跟他去找。
      @ river chinese-fisherman question boat chinese-soldier
      They searched up and down, but the marks led nowhere. | 他们找来找去，那些记号却再也对不上了。
      Nobody has ever found the way again. | 从此，再也没有人找到过那条路。
  - id: sun-moon-lake
    title: Sun Moon Lake
    translation: 日月潭的传说
    level: long
    source: 日月潭的传说
    scenes: |
      @ rice-field chinese-young-man chinese-woman sun
      Dajian and his wife Shuishe were working in their field in Taiwan. | 在台湾，大尖哥和妻子水社姐正在田里干活儿。
      Suddenly there was a crash, and the sun disappeared. | 突然一声巨响，太阳不见了。
      That night, the moon disappeared too. | 当天夜里，月亮也不见了。
      @ night-forest chinese-young-man flame chinese-woman
      Without light the crops turned yellow, and the children cried with cold. | 没有了光，庄稼枯黄了，孩子们冻得直哭。
      "We will go and find them," said the two, and they lit their torches. | 夫妻俩说：“我们去找。”他们点起了火把。
      They crossed one dark mountain after another. | 他们翻过一座又一座黑沉沉的大山。
      @ night-pond dragon golden-ball dragon
      At last they saw a deep lake flashing gold and silver. | 终于，他们看见一个深潭闪着金光和银光。
      Two wicked dragons were tossing the sun and moon about like balls! | 两条恶龙正把太阳和月亮当球抛着玩！
      @ cave chinese-young-man chinese-woman chinese-old-woman
      In a cave nearby, they met an old woman who had to cook for the dragons. | 在附近的山洞里，他们遇见一位被迫给龙做饭的老婆婆。
      "They fear only two things," she whispered. | 她小声说：“它们只怕两样东西。”
      "A golden axe and golden scissors, buried under Mount Ali." | “就是埋在阿里山下的金斧头和金剪刀。”
      @ night-pond chinese-young-man golden-axe scissors dragon
      The two dug for many days, until something shone in the earth. | 两人挖了许多天，终于看见土里有东西在发光。
      They ran back to the lake, and Dajian leapt in with the axe. | 他们跑回潭边，大尖哥举着金斧头跳了下去。
      Shuishe threw the scissors, and that was the end of both dragons. | 水社姐掷出金剪刀，两条恶龙都被除掉了。
      @ river chinese-young-man palm-tree chinese-woman sun
      But the sun and moon were too heavy to float up by themselves. | 可是太阳和月亮太重了，自己升不上去。
      By the dragons' magic, the two grew as tall as giants. | 借着龙的神力，两人长得像巨人一样高。
      They pulled up two palm trees and pushed the lights back into the sky. | 他们拔起两棵棕榈树，把太阳和月亮托回了天上。
      @ river mountain mountain sun
      Then they stood guard by the water so long that they became two mountains. | 后来他们一直守在潭边，化成了两座大山。
      The lake between them is called Sun Moon Lake. | 两山之间的潭，就叫日月潭。
  - id: lady-white-snake
    title: Lady White Snake
    translation: 白蛇传
    level: long
    source: 白蛇传
    scenes: |
      @ mountain white-snake snake sparkles
      A white snake studied magic on a mountain for a thousand years. | 一条白蛇在山里修炼了一千年。
      She turned into a lady, and went to see the world with her green sister. | 她变成一位女子，和青蛇妹妹一起来到人间。
      @ pond chinese-princess umbrella chinese-scholar rain
      At West Lake it began to rain, and a young man lent them his umbrella. | 在西湖边，天下起雨来，一个年轻人把伞借给了她们。
      His name was Xu Xian, and before long he and Lady White were married. | 他叫许仙，不久就和白娘子成了亲。
      They opened a medicine shop, where the poor never had to pay. | 他们开了一家药铺，穷人看病从不收钱。
      @ chinese-town chinese-scholar question chinese-monk
      But a stern monk called Fahai said, "Your wife is not what she seems." | 可是，严厉的和尚法海说：“你的妻子不是人类。”
      "Give her this wine at the Dragon Boat Festival, and you will see." | “端午节让她喝下这雄黄酒，你就知道了。”
      @ chinese-room chinese-scholar surprise white-snake
      She drank one cup to please her husband, and turned back into a snake. | 她为了让丈夫高兴，喝了一杯，就现出了原形。
      Xu Xian was so frightened that he fell down as if dead. | 许仙吓得昏死过去。
      @ mountain chinese-princess herb crane
      Lady White flew to the far mountains, where a magic herb grew. | 白娘子飞到遥远的仙山，去采灵芝仙草。
      Its keeper saw her tears and let her take it. | 守山的仙翁看见她的眼泪，让她带走了仙草。
      When Xu Xian woke, he said, "Snake or lady, you are the kindest person I know." | 许仙醒来后说：“不管你是蛇是人，你都是最善良的。”
      @ pond chinese-monk temple chinese-scholar tears
      Fahai would not give up, and he shut her under Leifeng Pagoda. | 法海不肯罢休，把她压在了雷峰塔下。
      Her husband and her little son waited for her year after year. | 丈夫和年幼的儿子等了她一年又一年。
      All that time, her green sister was practising magic in the mountains. | 这些年里，小青一直在山里苦练本领。
      @ pond chinese-princess heart chinese-scholar chinese-fairy
      At last she came back, beat Fahai and brought the pagoda tumbling down. | 终于，她回来打败了法海，推倒了雷峰塔。
      Lady White walked out, and there stood Xu Xian with the same old umbrella. | 白娘子走了出来，许仙正等在那里，手里还是那把旧伞。
  - id: letter-for-dragon-king
    title: A Letter for the Dragon King
    translation: 柳毅传书
    level: long
    source: 柳毅传书
    scenes: |
      @ meadow chinese-scholar chinese-princess tears sheep
      Liu Yi had failed his exams and was riding sadly home. | 柳毅没有考中，闷闷不乐地骑马回家。
      By a cold river he saw a young woman keeping sheep, and she was crying. | 在寒冷的河边，他看见一个年轻女子一边放羊一边哭。
      "I am the daughter of the Dragon King of Lake Dongting," she said. | 她说：“我是洞庭湖龙王的女儿。”
      "My husband's family treat me badly, and my parents do not know." | “丈夫一家虐待我，我的父母却不知道。”
      @ meadow chinese-scholar letter chinese-princess
      "I would gladly take a letter," said Liu Yi, "but how can I go under water?" | 柳毅说：“我愿意替你送信，可我怎么下水呢？”
      "Find the orange tree by the lake, and knock on it three times." | “找到湖边的那棵橘树，敲三下就行。”
      @ river chinese-scholar tree chinese-soldier wave
      He rode for a month, found the tree and knocked. | 他走了一个月，找到那棵树，敲了三下。
      A guard rose out of the waves and opened a road through the water. | 一个武士从波浪中升起，分开湖水，让出一条路。
      @ underwater chinese-scholar letter dragon-king tears
      In a palace of crystal, the old Dragon King read{red} the letter and wept. | 在水晶宫里，老龙王读着信哭了。
      "Hush! Don't let my brother hear," he said. "He has a terrible temper." | 他说：“小声点儿！别让我弟弟听见，他脾气可大了。”
      @ sky dragon anger lightning
      It was too late. | 可是已经晚了。
      A dragon a thousand feet long broke his chains and shot into the sky. | 一条千尺长的巨龙挣断锁链，冲上了天。
      Before the tea was cold, he was back with the princess. | 茶还没凉，他就把龙女接了回来。
      @ underwater chinese-scholar pearl chinese-princess dragon-king
      "Now you must marry her!" roared the uncle. | 龙女的叔父吼道：“现在你得娶她！”
      "I helped because it was right, not for a prize," said Liu Yi, and went home. | 柳毅说：“我帮她是出于道义，不是为了报答。”说完就回家了。
      Yet he often thought of her. | 可他常常想起她。
      @ chinese-courtyard chinese-scholar heart chinese-princess
      Years later he married a lady whose face seemed strangely familiar. | 几年后，他娶了一位女子，总觉得她很面熟。
      One day she smiled and asked, "Do you remember a girl with some sheep?" | 有一天，她笑着问：“你还记得那个放羊的姑娘吗？”
